import Screen from '../../../components/Screen';

const Roster = () => <Screen title="Roster" />;

export default Roster;
