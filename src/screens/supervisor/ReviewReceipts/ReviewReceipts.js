import Screen from '../../../components/Screen';

const ReviewReceipts = () => <Screen title="ReviewReceipts" />;

export default ReviewReceipts;
