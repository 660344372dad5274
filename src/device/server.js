import Constants from 'expo-constants';

import { linkToServer } from '../api/linkToServer';

export default linkToServer(Constants.expoConfig.extra.apiUrl);
