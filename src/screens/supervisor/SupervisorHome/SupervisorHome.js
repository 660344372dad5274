import Screen from '../../../components/Screen';

const SupervisorHome = () => <Screen title="SupervisorHome" />;

export default SupervisorHome;
