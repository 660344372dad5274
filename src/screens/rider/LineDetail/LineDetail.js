import Screen from '../../../components/Screen';

const LineDetail = () => <Screen title="LineDetail" />;

export default LineDetail;
