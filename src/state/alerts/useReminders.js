import { useQueryClient } from '@tanstack/react-query';
import { useAtomValue, useStore } from 'jotai';
import { useEffect } from 'react';

import { permissionAtom } from './permission';
import { busReminder, expiryReminder } from './reminders';
import { SECOND } from '../../../domain/time';
import { serverNow } from '../clock';
import { useDevice } from '../device';
import { isForegroundAtom } from '../foreground';
import { isActive } from '../subscriptionRules';
import { useSubscriptions } from '../subscriptions';
import { lastKnownLine } from '../tracking/liveLine';
import { useUser } from '../user';

// iOS cuts the time to whole seconds, and throws if that is no longer ahead.
const SHORTEST_NOTICE = 3 * SECOND;

/** Keeps the device's scheduled reminders in step. The bus has one only while the app is away. */
export const useReminders = () => {
  const store = useStore();
  const queryClient = useQueryClient();
  const { notifications, reportCrash } = useDevice();
  const user = useUser();
  const isForeground = useAtomValue(isForegroundAtom);
  const isAllowed = useAtomValue(permissionAtom) === 'allowed';
  const { data: subscriptions } = useSubscriptions({ enabled: false });

  useEffect(() => {
    if (!subscriptions || !isAllowed) return;
    const now = serverNow(store.get);

    const remindersOf = (subscription) => {
      const line = isForeground ? null : lastKnownLine(queryClient, subscription.lineId);
      return [expiryReminder(subscription, user), busReminder(subscription, user, { line, now })];
    };
    const reminders = subscriptions
      .filter(isActive)
      .flatMap(remindersOf)
      .filter((reminder) => reminder && reminder.dueAt - now >= SHORTEST_NOTICE)
      .map(({ dueAt, ...alert }) => ({ ...alert, showAt: Date.now() + (dueAt - now) }));

    notifications.announcer.setReminders(reminders).catch(reportCrash);
  }, [
    subscriptions,
    isAllowed,
    isForeground,
    user,
    store,
    queryClient,
    notifications,
    reportCrash,
  ]);
};
