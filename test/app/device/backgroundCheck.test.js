import { startProcess } from './nativeNotifications';
import {
  BUS_NEAR,
  busReminder,
  NOTICE,
  signedIn,
  signIn,
  signOut,
  titlesOn,
} from './notificationSteps';
import { anInboxItem, listOf } from '../../../dev/fakeServer/records';
import { SECOND } from '../../../domain/time';

const UNREAD = 'GET /inbox/unread';

describe('the background check', () => {
  test('shows what is unread, oldest first, in a process with no views', async () => {
    const { phone } = await signedIn();
    const items = ['Newer', 'Older'].map((title) => anInboxItem({ id: title, title }));
    phone.server.answer(UNREAD, listOf(items));
    startProcess(phone);

    await phone.runTask();

    expect(titlesOn(phone)).toEqual(['Older', 'Newer']);
  });

  test('drops an alert that expired while the reply was on its way', async () => {
    const { phone } = await signedIn();
    const expiresAt = new Date(Date.now() + 3 * SECOND).toISOString();
    phone.server.delay(UNREAD, 5 * SECOND, listOf([{ ...BUS_NEAR, expiresAt }]));

    await Promise.all([phone.runTask(), jest.advanceTimersByTimeAsync(5 * SECOND)]);

    expect(phone.shown).toEqual([]);
  });

  test('takes back the bus reminder of a trip that was cancelled', async () => {
    const { phone, announcer } = await signedIn();
    await announcer.setReminders([busReminder()]);
    phone.server.answer(UNREAD, listOf([{ ...BUS_NEAR, kind: 'trip_cancelled' }]));

    await phone.runTask();

    expect(phone.waiting).toEqual([]);
  });

  test("never shows the first account's late reply to a second", async () => {
    const { phone, notifications } = await signedIn();
    phone.server.delay(UNREAD, 5 * SECOND, listOf([NOTICE]));
    const checking = phone.runTask();

    await signOut(notifications);
    await signIn(notifications, 'omar');
    await Promise.all([checking, jest.advanceTimersByTimeAsync(5 * SECOND)]);

    expect(phone.shown).toEqual([]);
  });

  test('goes on every 15 minutes after a check with no signal', async () => {
    const { phone } = await signedIn();
    phone.server.setReachable(false);

    await phone.runTask();

    expect(phone.task.options).toEqual({ minimumInterval: 15 });
  });

  test('stops and drops its token once the session has ended', async () => {
    const { phone } = await signedIn();
    phone.server.refuse(UNREAD, 401, 'signed_out');

    await phone.runTask();

    expect(phone.task).toBeNull();
    expect(phone.secureStore.values.size).toBe(0);
  });

  test('keeps no token that arrives after sign-out', async () => {
    const { phone, notifications } = await signedIn();

    await notifications.pushGateway.register(async () => {
      await signOut(notifications);
      return { inboxToken: 'a late token' };
    });

    expect(phone.secureStore.values.size).toBe(0);
  });
});
