import Screen from '../../components/Screen';

const Settings = () => <Screen title="Settings" />;

export default Settings;
