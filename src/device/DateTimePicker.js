import { Platform } from 'react-native';

import AndroidPicker from './pickerParts/AndroidPicker';
import IosPicker from './pickerParts/IosPicker';

/**
 * Open while it is mounted. `mode` is 'date' or 'time'; `value` and what is picked are Dates.
 * Android's picker is a dialog of its own. iOS's is a wheel that needs one around it.
 */
export default Platform.select({ android: AndroidPicker, ios: IosPicker });
