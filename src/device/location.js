import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import secureStore from './secureStore';
import server from './server';
import { SHARING_INTERVAL } from '../../domain/position';
import { createSharingTask } from '../api/createSharingTask';
import { colors } from '../styles/theme';

const TASK = 'share-bus-position';

const UPDATES = {
  accuracy: Location.Accuracy.High,
  // The default filter would silence a bus that stands still.
  distanceInterval: 0,
  ...Platform.select({
    android: { timeInterval: SHARING_INTERVAL },
    ios: {
      deferredUpdatesInterval: SHARING_INTERVAL,
      activityType: Location.ActivityType.AutomotiveNavigation,
      // Documented as the default, which it is not.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
    },
  }),
};

// Started with the app in front, updates go on with the screen off and need no "Always" permission.
const startUpdates = ({ title, body }) =>
  Location.startLocationUpdatesAsync(TASK, {
    ...UPDATES,
    foregroundService: {
      notificationTitle: title,
      notificationBody: body,
      notificationColor: colors.teal,
      killServiceOnDestroy: false,
    },
  });

// Stopping a task that was never started throws.
const stopUpdates = async () => {
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
    await Location.stopLocationUpdatesAsync(TASK);
  }
};

const sharing = createSharingTask({ secureStore, server, startUpdates, stopUpdates });

// At module scope, since the system may start the app for this alone. iOS gives an error in place
// of data while it has no fix, and goes on trying.
TaskManager.defineTask(TASK, async ({ data, error }) => {
  if (!error) await sharing.takeLocations(data.locations);
});

export default {
  sharing,

  /** Null, 'turnedOff', 'notAllowed', 'blocked' or 'approximate'. It never prompts. */
  findProblem: async () => {
    // First, because iOS also reports "denied" while the phone's location is off.
    if (!(await Location.hasServicesEnabledAsync())) return 'turnedOff';
    const { granted, canAskAgain, android, ios } = await Location.getForegroundPermissionsAsync();
    if (!granted) return canAskAgain ? 'notAllowed' : 'blocked';
    return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : null;
  },

  askPermission: () => Location.requestForegroundPermissionsAsync(),

  // iOS lets an app open only its own page of the settings.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
