import Screen from '../../components/Screen';

const Admin = () => <Screen title="Admin" />;

export default Admin;
