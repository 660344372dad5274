import AsyncStorage from '@react-native-async-storage/async-storage';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import secureStore from './secureStore';
import server from './server';
import { createAnnouncer } from '../api/createAnnouncer';
import { createPushGateway } from '../api/createPushGateway';

const TASK = 'check-inbox';
// The least that Android allows. Both systems treat it as a wish.
const MINUTES_BETWEEN_CHECKS = 15;
const CHANNEL = 'alerts';
const hasChannels = Platform.OS === 'android';

const isChannelOff = async () => {
  if (!hasChannels) return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL);
  return channel?.importance === Notifications.AndroidImportance.NONE;
};

// Android's `status` is "denied" before anyone was asked, and its `granted` ignores the app's switch.
const getPermission = async () => {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted) return canAskAgain ? 'notAllowed' : 'blocked';
  return status !== 'granted' || (await isChannelOff()) ? 'blocked' : 'allowed';
};

const triggerAt = (date) =>
  date
    ? { channelId: CHANNEL, type: Notifications.SchedulableTriggerInputTypes.DATE, date }
    : { channelId: CHANNEL };

const tray = {
  /** Shows it at `showAt`, or at once. False if notifications are off. */
  add: async ({ id, title, body, kind, data, showAt }) => {
    // iOS can reject a notification that it is not allowed to show.
    if ((await getPermission()) !== 'allowed') return false;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      // As text, because iOS keeps `data` in a property list, which can't hold null.
      content: { title, body, data: { alert: JSON.stringify({ kind, data }) } },
      trigger: triggerAt(showAt),
    });
    return true;
  },
  listWaiting: async () => {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  clear: async () => {
    await Notifications.dismissAllNotificationsAsync();
    Notifications.clearLastNotificationResponse();
  },
};

const announcer = createAnnouncer({ storage: AsyncStorage, tray });
const pushGateway = createPushGateway({
  secureStore,
  server,
  startChecks: () =>
    BackgroundTask.registerTaskAsync(TASK, { minimumInterval: MINUTES_BETWEEN_CHECKS }),
  stopChecks: () => BackgroundTask.unregisterTaskAsync(TASK),
});
pushGateway.onMessage(announcer.announce);

// At module scope, since the system may start the app for this alone.
TaskManager.defineTask(TASK, async () => {
  await pushGateway.check();
  return BackgroundTask.BackgroundTaskResult.Success;
});

// Without a handler an open app shows nothing, and without sound Android shows no banner.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export default {
  announcer,
  pushGateway,

  /** 'allowed', 'notAllowed', or 'blocked' when only the settings can allow it. It never prompts. */
  getPermission,

  askPermission: () => Notifications.requestPermissionsAsync(),

  /** Android lists it by this name in its settings, and needs it before it asks for permission. */
  createChannel: async (name) => {
    if (!hasChannels) return;
    const importance = Notifications.AndroidImportance.HIGH;
    await Notifications.setNotificationChannelAsync(CHANNEL, { name, importance });
  },

  /** Gives each tapped alert's `{ kind, data }` once, starting with one that nobody has heard. */
  onTap: (listener) => {
    const takeTap = () => {
      const response = Notifications.getLastNotificationResponse();
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(JSON.parse(response.notification.request.content.data.alert));
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(takeTap);
    takeTap();
    return () => subscription.remove();
  },
};
