import { useQuery } from '@tanstack/react-query';
import { atom, useAtomValue, useStore } from 'jotai';
import { useEffect } from 'react';

import { useRefreshOnAlert } from './inbox';
import { useOpenTappedAlerts } from './opening';
import { usePermissionWatch } from './permission';
import { useReminders } from './useReminders';
import i18n from '../../i18n';
import { useApi } from '../api';
import { serverNow } from '../clock';
import { deviceAtom, useDevice } from '../device';
import { signInCountAtom } from '../session';
import { socketAtom } from '../socket';
import { userIdAtom } from '../user';

export const forgetAlertsAtom = atom(null, async (get) => {
  const { announcer, pushGateway } = get(deviceAtom).notifications;
  await Promise.all([pushGateway.unregister(), announcer.stop()]);
});

const useAnnouncer = () => {
  const { notifications, reportCrash } = useDevice();
  const userId = useAtomValue(userIdAtom);

  useEffect(() => {
    notifications.createChannel(i18n.t('alerts.channel')).catch(reportCrash);
    notifications.announcer.start(userId).catch(reportCrash);
  }, [notifications, reportCrash, userId]);
};

const usePushGateway = () => {
  const store = useStore();
  const { notifications, reportCrash } = useDevice();
  const callApi = useApi();
  const socket = useAtomValue(socketAtom);
  const signInCount = useAtomValue(signInCountAtom);

  // As a query, it waits for a signal and is tried again until it has worked.
  const { isFetched } = useQuery({
    queryKey: ['/inbox/token', signInCount],
    queryFn: () => notifications.pushGateway.register(() => callApi('POST /inbox/token')),
    enabled: ({ state }) => state.data === undefined,
    meta: { savedFor: 0 },
  });

  // Listening starts with a catch-up, for which the last session's token would be refused.
  useEffect(() => {
    if (!socket || !isFetched) return undefined;
    return notifications.pushGateway.listenTo(socket, {
      serverNow: () => serverNow(store.get),
      onError: reportCrash,
    });
  }, [socket, isFetched, notifications, store, reportCrash]);
};

export const useAlertDelivery = () => {
  useAnnouncer();
  usePermissionWatch();
  usePushGateway();
  useRefreshOnAlert();
  useReminders();
  useOpenTappedAlerts();
};
