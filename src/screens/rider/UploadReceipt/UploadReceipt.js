import Screen from '../../../components/Screen';

const UploadReceipt = () => <Screen title="UploadReceipt" />;

export default UploadReceipt;
