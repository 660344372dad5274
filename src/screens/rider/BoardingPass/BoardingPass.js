import Screen from '../../../components/Screen';

const BoardingPass = () => <Screen title="BoardingPass" />;

export default BoardingPass;
