import Screen from '../../../components/Screen';

const Home = () => <Screen title="Home" />;

export default Home;
