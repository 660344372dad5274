import Screen from '../../../components/Screen';

const Subscriptions = () => <Screen title="Subscriptions" />;

export default Subscriptions;
