import Screen from '../../../components/Screen';

const Inbox = () => <Screen title="Inbox" />;

export default Inbox;
