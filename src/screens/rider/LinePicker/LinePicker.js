import Screen from '../../../components/Screen';

const LinePicker = () => <Screen title="LinePicker" />;

export default LinePicker;
