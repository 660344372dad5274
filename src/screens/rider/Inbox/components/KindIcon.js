import { Avatar } from 'react-native-paper';

import { tones } from '../../../../styles/theme';

const LOOKS = {
  subscription_activated: { icon: 'check-decagram-outline', tone: 'good' },
  receipt_rejected: { icon: 'receipt-text-remove-outline', tone: 'bad' },
  subscription_expiring: { icon: 'calendar-clock-outline', tone: 'warning' },
  subscription_expired: { icon: 'calendar-remove-outline', tone: 'neutral' },
  trip_started: { icon: 'bus', tone: 'info' },
  trip_cancelled: { icon: 'bus-alert', tone: 'bad' },
  bus_near: { icon: 'bus-clock', tone: 'warning' },
  notice: { icon: 'bullhorn-outline', tone: 'info' },
  deletion_requested: { icon: 'account-remove-outline', tone: 'neutral' },
};
// The server may be newer than the app.
const UNKNOWN = { icon: 'bell-outline', tone: 'neutral' };

const KindIcon = ({ kind }) => {
  const { icon, tone } = LOOKS[kind] ?? UNKNOWN;
  const { color, backgroundColor } = tones[tone];

  return <Avatar.Icon icon={icon} size={40} color={color} style={{ backgroundColor }} />;
};

export default KindIcon;
