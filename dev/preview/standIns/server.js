import { linkToServer } from '../../../src/api/linkToServer';

export default linkToServer(process.env.EXPO_PUBLIC_API_URL);
