import { newPhone, startProcess } from './nativeNotifications';
import { anInboxItem } from '../../../dev/fakeServer/records';
import { MINUTE } from '../../../domain/time';

export const NOTICE = anInboxItem();
export const BUS_NEAR = anInboxItem({
  kind: 'bus_near',
  title: 'From the server',
  data: { tripId: 'T' },
});

export const busReminder = () => ({
  kind: 'bus_near',
  title: 'From the phone',
  data: { tripId: 'T' },
  showAt: Date.now() + MINUTE,
});

export const signIn = async ({ announcer, pushGateway }, userId) => {
  await announcer.start(userId);
  return pushGateway.register(async () => ({ inboxToken: `token of ${userId}` }));
};

export const signOut = ({ announcer, pushGateway }) =>
  Promise.all([pushGateway.unregister(), announcer.stop()]);

export const signedIn = async () => {
  const phone = newPhone();
  const notifications = startProcess(phone);
  await signIn(notifications, 'mona');
  const announce = (item) => notifications.announcer.announce(item, Date.now());
  return { phone, notifications, announcer: notifications.announcer, announce };
};

export const titlesOn = (phone) => phone.shown.map(({ content }) => content.title);
