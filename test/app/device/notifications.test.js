import { Platform } from 'react-native';

import { askHowToShow, newPhone, startProcess, tapOn } from './nativeNotifications';
import {
  BUS_NEAR,
  busReminder,
  NOTICE,
  signedIn,
  signIn,
  signOut,
  titlesOn,
} from './notificationSteps';
import { anInboxItem } from '../../../dev/fakeServer/records';
import { MINUTE } from '../../../domain/time';

describe('permission', () => {
  const answers = Platform.select({
    android: [
      ['13, never asked', { status: 'denied', granted: false, canAskAgain: true }, 'notAllowed'],
      [
        '13, refused twice, or 12, turned off',
        { status: 'denied', granted: false, canAskAgain: false },
        'blocked',
      ],
      [
        '13, granted but turned off',
        { status: 'denied', granted: true, canAskAgain: true },
        'blocked',
      ],
      ['granted', { status: 'granted', granted: true, canAskAgain: true }, 'allowed'],
    ],
    ios: [
      ['never asked', { status: 'undetermined', granted: false, canAskAgain: true }, 'notAllowed'],
      ['refused', { status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
      ['granted', { status: 'granted', granted: true, canAskAgain: true }, 'allowed'],
    ],
  });

  test.each(answers)(`is read on ${Platform.OS}: %s`, async (name, permission, expected) => {
    expect(await startProcess(newPhone({ permission })).getPermission()).toBe(expected);
  });

  test('is blocked on Android alone when the channel is turned off', async () => {
    const phone = newPhone({ channels: { alerts: { importance: 2 } } });

    expect(await startProcess(phone).getPermission()).toBe(
      Platform.select({ android: 'blocked', ios: 'allowed' })
    );
  });
});

describe('showing', () => {
  test('creates a channel of high importance on Android alone', async () => {
    const phone = newPhone();

    await startProcess(phone).createChannel('Trips');

    expect(phone.channels).toEqual(
      Platform.select({ android: { alerts: { name: 'Trips', importance: 6 } }, ios: {} })
    );
  });

  test('shows an alert at once, in that channel on Android', async () => {
    const { phone, announce } = await signedIn();

    await announce(NOTICE);

    expect(phone.shown).toMatchObject([
      {
        content: { title: NOTICE.title, body: NOTICE.body },
        trigger: Platform.select({ android: { type: 'channel', channelId: 'alerts' }, ios: null }),
      },
    ]);
  });

  test('asks for a banner with sound while the app is open', async () => {
    const { phone, announce } = await signedIn();

    await announce(NOTICE);

    expect(await askHowToShow(phone)).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });

  test('gives a reminder a date trigger', async () => {
    const { phone, announcer } = await signedIn();

    await announcer.setReminders([busReminder()]);

    expect(phone.waiting).toMatchObject([
      { trigger: { type: 'date', timestamp: Date.now() + MINUTE, channelId: 'alerts' } },
    ]);
  });

  test('hands the system nothing while notifications are off', async () => {
    const { phone, announce } = await signedIn();
    phone.permission = { status: 'denied', granted: false, canAskAgain: false };

    await announce(NOTICE);

    expect(phone.shown).toEqual([]);
  });
});

describe('once only', () => {
  test('holds for an alert that comes twice at the same moment', async () => {
    const { phone, announce } = await signedIn();

    await Promise.all([announce(NOTICE), announce(NOTICE)]);

    expect(phone.shown).toHaveLength(1);
  });

  test('holds when the same account signs in again', async () => {
    const { phone, notifications, announce } = await signedIn();
    await announce(NOTICE);
    await signOut(notifications);
    await signIn(notifications, 'mona');

    await announce(NOTICE);

    expect(phone.shown).toEqual([]);
  });

  test("does not keep a second account from its own alert of the first one's trip", async () => {
    const { phone, notifications, announce } = await signedIn();
    await announce(BUS_NEAR);
    await signOut(notifications);
    await signIn(notifications, 'omar');

    await announce(BUS_NEAR);

    expect(phone.shown).toHaveLength(1);
  });

  test("puts the server's alert in the place of a bus reminder that is still waiting", async () => {
    const { phone, announcer, announce } = await signedIn();
    await announcer.setReminders([busReminder()]);

    await announce(BUS_NEAR);
    phone.showWaiting();

    expect(titlesOn(phone)).toEqual(['From the server']);
  });

  test('leaves a waiting expiry reminder to its hour', async () => {
    const { phone, announcer, announce } = await signedIn();
    const news = {
      kind: 'subscription_expiring',
      data: { subscriptionId: 'S', endAt: '2027-02-20' },
    };
    await announcer.setReminders([{ ...news, title: 'At nine', showAt: Date.now() + MINUTE }]);

    await announce(anInboxItem({ ...news, title: 'At midnight' }));
    phone.showWaiting();

    expect(titlesOn(phone)).toEqual(['At nine']);
  });

  test("keeps the server's alert quiet after the reminder was shown", async () => {
    const { phone, announcer, announce } = await signedIn();
    await announcer.setReminders([busReminder()]);
    phone.showWaiting();

    await announce(BUS_NEAR);

    expect(titlesOn(phone)).toEqual(['From the phone']);
  });

  test("sets no reminder after the server's alert", async () => {
    const { phone, announcer, announce } = await signedIn();
    await announce(BUS_NEAR);

    await announcer.setReminders([busReminder()]);

    expect(phone.waiting).toEqual([]);
  });

  test("shows the server's alert after the reminder was cancelled", async () => {
    const { phone, announcer, announce } = await signedIn();
    await announcer.setReminders([busReminder()]);
    await announcer.setReminders([]);

    await announce(BUS_NEAR);

    expect(titlesOn(phone)).toEqual(['From the server']);
  });
});

describe('a tap', () => {
  const TAPPED = { kind: NOTICE.kind, data: NOTICE.data };

  test("gives the alert's kind and data", async () => {
    const { phone, notifications, announce } = await signedIn();
    const listener = jest.fn();
    notifications.onTap(listener);
    await announce(NOTICE);

    tapOn(phone);

    expect(listener.mock.calls).toEqual([[TAPPED]]);
  });

  test('that came before anyone listened is given once', async () => {
    const { phone, notifications, announce } = await signedIn();
    const listener = jest.fn();
    await announce(NOTICE);
    tapOn(phone);

    notifications.onTap(listener);
    notifications.onTap(listener);

    expect(listener.mock.calls).toEqual([[TAPPED]]);
  });

  test('is forgotten at sign-out', async () => {
    const { phone, notifications, announce } = await signedIn();
    const listener = jest.fn();
    await announce(NOTICE);
    tapOn(phone);

    await signOut(notifications);
    notifications.onTap(listener);

    expect(listener).not.toHaveBeenCalled();
  });
});
