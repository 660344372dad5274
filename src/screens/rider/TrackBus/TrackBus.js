import Screen from '../../../components/Screen';

const TrackBus = () => <Screen title="TrackBus" />;

export default TrackBus;
