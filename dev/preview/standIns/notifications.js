import AsyncStorage from '@react-native-async-storage/async-storage';

import secureStore from './secureStore';
import server from './server';
import { SECOND } from '../../../domain/time';
import { createAnnouncer } from '../../../src/api/createAnnouncer';
import { createPushGateway } from '../../../src/api/createPushGateway';
import { notifyAsSystem } from '../SystemNotification';
import { askAsSystem } from '../SystemPrompt';

const KEY = 'preview/notifications';

const waiting = new Map();
const tapListeners = new Set();

const readPermission = () => localStorage.getItem(KEY) ?? 'notAllowed';

const show = (alert) => {
  waiting.delete(alert.id);
  notifyAsSystem({ ...alert, onPress: () => tapListeners.forEach((listener) => listener(alert)) });
};

// A reminder can be months ahead, which is more than setTimeout can count.
setInterval(() => {
  [...waiting.values()].filter(({ showAt }) => showAt <= Date.now()).forEach(show);
}, SECOND);

const tray = {
  add: async (alert) => {
    if (readPermission() !== 'allowed') return false;
    if (alert.showAt) waiting.set(alert.id, alert);
    else show(alert);
    return true;
  },
  listWaiting: async () => [...waiting.keys()],
  cancel: async (id) => waiting.delete(id),
  clear: async () => notifyAsSystem(null),
};

// A closed page gets no turn in the background.
const noChecks = { startChecks: async () => {}, stopChecks: async () => {} };

const announcer = createAnnouncer({ storage: AsyncStorage, tray });
const pushGateway = createPushGateway({ secureStore, server, ...noChecks });
pushGateway.onMessage(announcer.announce);

export default {
  announcer,
  pushGateway,
  getPermission: async () => readPermission(),
  askPermission: async () => {
    const answer = await askAsSystem({
      icon: 'bell-outline',
      title: 'Allow Mahatta to send you notifications?',
      body: 'The preview shows them at the top of this frame.',
      answers: { allowed: 'Allow', notAllowed: "Don't allow" },
    });
    localStorage.setItem(KEY, answer);
  },
  createChannel: async () => {},
  onTap: (listener) => {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
