import Screen from '../../../components/Screen';

const Scan = () => <Screen title="Scan" />;

export default Scan;
