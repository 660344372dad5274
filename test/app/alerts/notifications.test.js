import { act, screen } from '@testing-library/react-native';

import { launchWithFakeGateway, notify, pushAlert } from './support';
import { aSubscription, anInboxItem, BADGE, listOf } from '../../../dev/fakeServer/records';
import { MINUTE } from '../../../domain/time';
import { at } from '../../support/clock';
import { home, worldAtHome, worldWithFingerprint } from '../signIn/support';
import { unguardedValues } from '../signIn/unguardedValues';
import { launch, leaveApp, press, restart, returnToApp } from '../support/actions';
import { fakeWorld, loseSignal, passTime, regainSignal } from '../support/fakeWorld';
import { signOut } from '../support/signInActions';
import { settle } from '../tracking/support/watching';

const UNREAD = 'GET /inbox/unread';
const NOTICE = anInboxItem();
const REJECTION = anInboxItem({ kind: 'receipt_rejected' });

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
