import { act, screen } from '@testing-library/react-native';

import { launchWithFakeGateway, notify } from './support';
import {
  aReceipt,
  aSubscription,
  anInboxItem,
  BADGE,
  listOf,
} from '../../../dev/fakeServer/records';
import { HOUR, MINUTE, SECOND } from '../../../domain/time';
import { at } from '../../support/clock';
import { homeWith } from '../rider/riderWorld';
import { home, worldAtHome, worldWithFingerprint } from '../signIn/support';
import { unguardedValues } from '../signIn/unguardedValues';
import { launch, leaveApp, press, restart, returnToApp } from '../support/actions';
import { fakeWorld, loseSignal, passTime, regainSignal } from '../support/fakeWorld';
import { signOut } from '../support/signInActions';
import { A, bus, C, tripAt } from '../tracking/support/trips';
import { serveTrips, settle } from '../tracking/support/watching';

const UNREAD = 'GET /inbox/unread';
const NOTICE = anInboxItem();
const REJECTION = anInboxItem({ kind: 'receipt_rejected' });

const pushAlert = (server, item) => act(async () => server.push('inbox:added', item));

const tapNotification = async (phone) => {
  await act(async () => phone.notifications.tapNewest());
  await settle();
};

describe('delivery', () => {
  test('shows an alert that the socket brings', async () => {
    const { phone, server } = await worldAtHome();

    await pushAlert(server, NOTICE);

    expect(phone.notifications.shown).toMatchObject([{ title: NOTICE.title, body: NOTICE.body }]);
  });

  test('catches up on what came while there was no signal', async () => {
    const world = await worldAtHome();
    await loseSignal(world);
    world.server.answer(UNREAD, listOf([NOTICE]));

    await regainSignal(world);

    expect(world.phone.notifications.shown).toMatchObject([{ id: NOTICE.id }]);
  });

  test('shows it once, though socket, background check and restart all bring it', async () => {
    const { phone, server } = await worldAtHome();
    server.answer(UNREAD, listOf([NOTICE]));

    await pushAlert(server, NOTICE);
    await leaveApp(phone);
    await act(phone.notifications.runCheck);
    phone.notifications.terminate();
    await restart(phone);
    await settle();

    expect(server.requestsTo(UNREAD)).toHaveLength(3);
    expect(phone.notifications.shown).toHaveLength(1);
  });

  test("drops an alert that has expired by the server's clock", async () => {
    const { phone, server } = await fakeWorld({ now: at('06:00') });
    server.setTime(at('07:00'));
    await launch(phone);
    await settle();

    await pushAlert(server, anInboxItem({ id: 'over', expiresAt: at('06:59').toISOString() }));
    await pushAlert(server, anInboxItem({ id: 'timely', expiresAt: at('07:01').toISOString() }));

    expect(phone.notifications.shown).toMatchObject([{ id: 'timely' }]);
  });

  test('checks in the background with the inbox token, and no prompt', async () => {
    const { phone, server } = await worldWithFingerprint();
    screen.unmount();
    phone.notifications.terminate();
    server.answer(UNREAD, ({ token }) => listOf(token === 'an-inbox-token' ? [NOTICE] : []));

    await phone.notifications.runCheck();

    expect(phone.notifications.shown).toHaveLength(1);
    expect(phone.biometrics.promptCount).toBe(0);
  });

  test('registers on the next return if the first try failed', async () => {
    const { phone, server } = await fakeWorld();
    server.refuse('POST /inbox/token', 500, 'server_error');
    await launch(phone);
    await leaveApp(phone);
    server.answerAsUsual('POST /inbox/token');

    await returnToApp(phone);

    expect(server.requestsTo('POST /inbox/token')).toHaveLength(2);
    expect(phone.notifications.isChecking).toBe(true);
  });

  test('leaves no notification, reminder, check or token after sign-out', async () => {
    const { phone, server } = await worldWithFingerprint();
    await pushAlert(server, NOTICE);

    await signOut();

    expect(phone.notifications).toMatchObject({ shown: [], waiting: [], isChecking: false });
    expect(unguardedValues(phone)).not.toContain('an-inbox-token');
  });
});

describe('a tap', () => {
  const title = (name) => screen.queryByRole('heading', { name });
  const data = { lineId: BADGE.id, subscriptionId: aSubscription().id };

  const tapAlertOf = async (kind, role = 'rider') => {
    const world = await launchWithFakeGateway({ user: { role } });
    await notify(world, { kind, data });
    await tapNotification(world.phone);
  };

  test.each([
    ['receipt_rejected', 'My subscriptions & receipts'],
    ['subscription_expiring', 'My subscriptions & receipts'],
    ['subscription_expired', 'My subscriptions & receipts'],
    ['subscription_activated', 'Boarding pass'],
    ['notice', 'Notifications'],
    ['trip_cancelled', 'Notifications'],
    ['a_kind_from_a_newer_server', 'Notifications'],
  ])('on %s opens %s', async (kind, name) => {
    await tapAlertOf(kind);

    expect(title(name)).toBeOnTheScreen();
  });

  test.each(['trip_started', 'bus_near'])('on %s opens Track bus', async (kind) => {
    await tapAlertOf(kind);

    expect(await screen.findByTestId('line-map')).toBeOnTheScreen();
  });

  test('on a deletion request opens the requests for an admin', async () => {
    await tapAlertOf('deletion_requested', 'admin');

    expect(title('Deletion requests')).toBeOnTheScreen();
  });

  test('on a deletion request leaves a former admin at Home', async () => {
    await tapAlertOf('deletion_requested', 'rider');

    expect(home()).toBeOnTheScreen();
  });

  test('that starts the app opens its screen, over Home', async () => {
    const { phone, server } = await worldAtHome();
    await pushAlert(server, REJECTION);
    screen.unmount();

    phone.notifications.tapNewest();
    await launch(phone);

    expect(title('My subscriptions & receipts')).toBeOnTheScreen();
    await press('Back');
    expect(home()).toBeOnTheScreen();
  });

  test('that starts a locked app opens its screen after the fingerprint', async () => {
    const { phone, server } = await worldWithFingerprint();
    await pushAlert(server, REJECTION);
    screen.unmount();
    phone.biometrics.promptProblem = 'cancelled';
    phone.notifications.tapNewest();
    await launch(phone);
    expect(title('My subscriptions & receipts')).not.toBeOnTheScreen();

    phone.biometrics.promptProblem = null;
    await press('Use fingerprint');

    expect(title('My subscriptions & receipts')).toBeOnTheScreen();
  });

  test('shows and reads nothing until an app that locked itself is unlocked', async () => {
    const { phone, server } = await worldWithFingerprint();
    server.answer('GET /inbox', listOf([NOTICE]));
    await pushAlert(server, NOTICE);
    await leaveApp(phone);
    await passTime(6 * MINUTE);
    phone.biometrics.promptProblem = 'cancelled';
    await tapNotification(phone);
    await returnToApp(phone);
    expect(screen.queryByText(NOTICE.body)).not.toBeOnTheScreen();
    expect(server.requestsTo('POST /inbox/read')).toEqual([]);

    phone.biometrics.promptProblem = null;
    await press('Use fingerprint');

    expect(await screen.findByText(NOTICE.body)).toBeOnTheScreen();
  });
});

describe('the expiry reminder', () => {
  const ENDING = aSubscription({ endAt: '2027-02-20' });

  const remindersFor = async (subscription) => {
    const { phone } = await homeWith([subscription]);
    await settle();
    return phone.notifications.waiting;
  };

  test('waits for 09:00, three days before the end', async () => {
    expect(await remindersFor(ENDING)).toMatchObject([
      {
        body: 'Your subscription to Maadi ends on Saturday 20 February. Renew it to keep riding.',
        showAt: at('09:00', '2027-02-17').getTime(),
      },
    ]);
  });

  test.each([
    ['its time has passed', { endAt: '2027-02-09' }],
    ['a renewal is in review', { receipts: [aReceipt({ status: 'pending' })] }],
    ['the subscription is cancelled', { status: 'cancelled' }],
  ])('is not set when %s', async (reason, changes) => {
    expect(await remindersFor({ ...ENDING, ...changes })).toEqual([]);
  });

  test('moves when a renewal is approved', async () => {
    const { phone, server } = await homeWith([ENDING]);
    await settle();
    server.answer('GET /subscriptions', listOf([{ ...ENDING, endAt: '2027-03-22' }]));

    await pushAlert(server, anInboxItem({ kind: 'subscription_activated' }));
    await settle();

    expect(phone.notifications.waiting).toMatchObject([
      { showAt: at('09:00', '2027-03-19').getTime() },
    ]);
  });

  test('is set again after notifications were turned off and on', async () => {
    const { phone } = await homeWith([ENDING]);
    await settle();

    for (const permission of ['blocked', 'allowed']) {
      await leaveApp(phone);
      phone.notifications.permission = permission;
      await returnToApp(phone);
    }

    expect(phone.notifications.waiting).toHaveLength(1);
  });
});

describe('the bus reminder', () => {
  // It reaches the rider's stop at 07:20.
  const COMING = bus({ seen: '07:01', past: A, late: 10 });

  const leaveWith = async (trip, { user, phoneClockAhead = 0 } = {}) => {
    const world = await fakeWorld({ user, now: at('07:02').getTime() + phoneClockAhead });
    world.server.setTime(at('07:02'));
    serveTrips(world.server, [trip]);
    await launch(world.phone);
    await settle();
    await passTime(SECOND);
    await leaveApp(world.phone);
    return world;
  };

  const remindersOn = (phone) =>
    phone.notifications.waiting.filter(({ kind }) => kind === 'bus_near');

  test('is set on leaving the app, and says what was known', async () => {
    const { phone } = await leaveWith(COMING);

    expect(remindersOn(phone)).toMatchObject([
      {
        title: 'Your bus is on its way to Corniche',
        body: 'Expected about 07:20, as of 07:01',
        showAt: at('07:15').getTime(),
      },
    ]);
  });

  test('follows the choice of 10 minutes', async () => {
    const { phone } = await leaveWith(COMING, { user: { busAlertMinutes: 10 } });

    expect(remindersOn(phone)).toMatchObject([{ showAt: at('07:10').getTime() }]);
  });

  test('comes on time on a phone whose clock is an hour ahead', async () => {
    const { phone } = await leaveWith(COMING, { phoneClockAhead: HOUR });

    expect(remindersOn(phone)).toMatchObject([{ showAt: at('08:15').getTime() }]);
  });

  test('is not set when the rider has turned it off', async () => {
    const { phone } = await leaveWith(COMING, { user: { busAlertMinutes: 0 } });

    expect(remindersOn(phone)).toEqual([]);
  });

  test.each([
    ['has not started', tripAt('07:30')],
    ['has a stale position', bus({ seen: '06:59', past: A, late: 10 })],
    ['is past the stop', bus({ seen: '07:01', past: C, late: 10 })],
    ['is already under 5 minutes away', bus({ seen: '07:01', past: A, late: -4 })],
  ])('is not set for a bus that %s', async (reason, trip) => {
    const { phone } = await leaveWith(trip);

    expect(remindersOn(phone)).toEqual([]);
  });

  test('is cancelled on return', async () => {
    const { phone } = await leaveWith(COMING);

    await returnToApp(phone);

    expect(remindersOn(phone)).toEqual([]);
  });
});
