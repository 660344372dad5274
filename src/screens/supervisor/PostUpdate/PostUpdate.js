import Screen from '../../../components/Screen';

const PostUpdate = () => <Screen title="PostUpdate" />;

export default PostUpdate;
