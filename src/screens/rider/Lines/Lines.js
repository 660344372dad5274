import Screen from '../../../components/Screen';

const Lines = () => <Screen title="Lines" />;

export default Lines;
