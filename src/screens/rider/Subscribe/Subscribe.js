import Screen from '../../../components/Screen';

const Subscribe = () => <Screen title="Subscribe" />;

export default Subscribe;
