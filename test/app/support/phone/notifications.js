import { createSignal } from './createSignal';
import { createAnnouncer } from '../../../../src/api/createAnnouncer';
import { createPushGateway } from '../../../../src/api/createPushGateway';

/** The system's side of notifications, under the app's real gateway and announcer. */
export const createFakeNotifications = ({ secureStore, server, storage }, pushGateway) => {
  const tapped = createSignal(null);

  const tray = {
    add: async (alert) => {
      if (notifications.permission !== 'allowed') return false;
      (alert.showAt ? notifications.waiting : notifications.shown).push(alert);
      return true;
    },
    listWaiting: async () => notifications.waiting.map(({ id }) => id),
    cancel: async (id) => {
      notifications.waiting = notifications.waiting.filter((alert) => alert.id !== id);
    },
    clear: async () => {
      notifications.shown = [];
      tapped.set(null);
    },
  };

  const checks = {
    startChecks: async () => Object.assign(notifications, { isChecking: true }),
    stopChecks: async () => Object.assign(notifications, { isChecking: false }),
  };

  const startProcess = () => {
    const announcer = createAnnouncer({ storage, tray });
    const gateway = pushGateway ?? createPushGateway({ secureStore, server, ...checks });
    gateway.onMessage(announcer.announce);
    return { announcer, pushGateway: gateway };
  };

  const notifications = {
    ...startProcess(),
    getPermission: async () => notifications.permission,
    askPermission: jest.fn(async () => {
      notifications.permission = notifications.permissionOnceAsked;
    }),
    createChannel: async () => {},
    onTap: (listener) => {
      const takeTap = (alert) => {
        if (!alert) return;
        tapped.set(null);
        listener(alert);
      };
      takeTap(tapped.get());
      return tapped.listen(takeTap);
    },

    permission: 'allowed',
    permissionOnceAsked: 'allowed',
    isChecking: false,
    shown: [],
    waiting: [],
    tapNewest: () => tapped.set(notifications.shown.at(-1)),
    /** The time of every waiting reminder comes. */
    showWaiting: () => notifications.shown.push(...notifications.waiting.splice(0)),
    /** The system gives the app its turn in the background, if it has asked for turns. */
    runCheck: async () => {
      if (notifications.isChecking) await notifications.pushGateway.check();
    },
    /** As when the app's process dies: only what was stored or given to the system is left. */
    terminate: () => Object.assign(notifications, startProcess()),
  };
  return notifications;
};
