import Screen from '../../../components/Screen';

const ReviewReceipt = () => <Screen title="ReviewReceipt" />;

export default ReviewReceipt;
