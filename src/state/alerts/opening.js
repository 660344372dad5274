import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDevice } from '../device';

// A notification cuts a supervisor's words short, and only the inbox has all of them.
const READ_IN_INBOX = ['notice', 'trip_cancelled'];
const INBOX = { name: 'Inbox' };

/** The screen that an alert is about, as `{ name, params }`. */
export const screenOf = ({ kind, data }) => {
  switch (kind) {
    case 'subscription_activated':
      return { name: 'BoardingPass', params: { subscriptionId: data.subscriptionId } };
    case 'receipt_rejected':
    case 'subscription_expiring':
    case 'subscription_expired':
      return { name: 'Subscriptions' };
    case 'trip_started':
    case 'trip_cancelled':
    case 'bus_near':
    case 'notice':
      return { name: 'TrackBus', params: { lineId: data.lineId } };
    case 'deletion_requested':
      return { name: 'DeletionRequests' };
    default:
      return INBOX;
  }
};

/** A tap that starts the app waits on the device until the account's screens are there. */
export const useOpenTappedAlerts = () => {
  const { notifications } = useDevice();
  const navigation = useNavigation();

  useEffect(
    () =>
      notifications.onTap((alert) => {
        const { name, params } = READ_IN_INBOX.includes(alert.kind) ? INBOX : screenOf(alert);
        // The account's role, and so its screens, may have changed since the alert.
        if (navigation.getRootState().routeNames.includes(name)) navigation.navigate(name, params);
      }),
    [notifications, navigation]
  );
};
