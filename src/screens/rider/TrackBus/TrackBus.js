import FollowedLine from './components/FollowedLine';
import LikeliestLine from './components/LikeliestLine';

const TrackBus = ({ route: { params } }) =>
  params?.lineId ? <FollowedLine choice={params} /> : <LikeliestLine />;

export default TrackBus;
