import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchWithFakeGateway, notify } from './support';
import { anInboxItem, BADGE, listOf } from '../../../dev/fakeServer/records';
import { DAY, MINUTE, SECOND } from '../../../domain/time';
import { at } from '../../support/clock';
import { choose, launch, leaveApp, press, restart, returnToApp } from '../support/actions';
import { fakeWorld, loseSignal, passTime, regainSignal } from '../support/fakeWorld';

const openInbox = async (answer, options) => {
  const world = await fakeWorld(options);
  world.server.answer('GET /inbox', answer);
  await launch(world.phone);
  await press(/Notifications|الإشعارات/);
  return world;
};

describe('the bell', () => {
  test.each(['rider', 'supervisor'])("counts a %s's alerts as they come", async (role) => {
    const world = await launchWithFakeGateway({ user: { role } });

    await notify(world);
    await notify(world);

    expect(await screen.findByLabelText('Notifications, 2 unread')).toBeOnTheScreen();
  });

  test('loses its mark once the inbox has been opened', async () => {
    await notify(await launchWithFakeGateway());

    await press('Notifications, 1 unread');
    await press('Back');

    expect(await screen.findByLabelText('Notifications')).toBeOnTheScreen();
  });
});

describe('the inbox', () => {
  test('lists an alert that the phone was not allowed to show', async () => {
    const world = await launchWithFakeGateway({ permission: 'blocked' });
    await notify(world, { body: 'Gate 2 today.' });

    await press('Notifications, 1 unread');

    expect(await screen.findByText('Gate 2 today.')).toBeOnTheScreen();
  });

  test('marks only what is new since the last visit', async () => {
    const world = await launchWithFakeGateway();
    await notify(world, { body: 'Gate 2 today.' });
    await press('Notifications, 1 unread');
    await press('Back');
    await screen.findByLabelText('Notifications');
    await notify(world, { body: 'Gate 3 after all.' });

    await press('Notifications, 1 unread');
    await passTime(SECOND);

    expect(screen.getByRole('button', { name: /Gate 3/ })).toHaveTextContent(/New/);
    expect(screen.getByRole('button', { name: /Gate 2/ })).not.toHaveTextContent(/New/);
  });

  test('leaves an alert unread that comes while the app is away', async () => {
    const world = await launchWithFakeGateway();
    await press('Notifications');
    await leaveApp(world.phone);

    await notify(world);
    await passTime(SECOND);

    expect(world.server.requestsTo('POST /inbox/read')).toEqual([]);
  });

  test('can be read offline, and tells the server when the signal is back', async () => {
    const world = await launchWithFakeGateway();
    await notify(world, { body: 'Gate 2 today.' });
    await screen.findByLabelText('Notifications, 1 unread');
    await loseSignal(world);
    await press('Notifications, 1 unread');
    await screen.findByText('Gate 2 today.');

    await regainSignal(world);
    await press('Back');

    expect(await screen.findByLabelText('Notifications')).toBeOnTheScreen();
  });

  test("opens the line's bus from a row about a trip", async () => {
    const world = await launchWithFakeGateway();
    await notify(world, { kind: 'trip_started', data: { lineId: BADGE.id }, body: 'It has left.' });
    await press('Notifications, 1 unread');

    await press(/It has left/);

    expect(await screen.findByTestId('line-map')).toBeOnTheScreen();
  });

  test.each([
    ['en', '2027-02-07', 'Today, 00:30'],
    ['en', '2027-02-06', 'Yesterday, 00:30'],
    ['en', '2027-02-05', 'Friday 5 February, 00:30'],
    ['ar', '2027-02-06', 'أمس، 00:30'],
  ])("dates a row by the organization's clock: %s, %s", async (language, date, words) => {
    const item = anInboxItem({ createdAt: at('00:30', date).toISOString() });

    await openInbox(listOf([item]), { language });

    expect(await screen.findByText(words)).toBeOnTheScreen();
  });

  test('reads the next page at the end of the list', async () => {
    await openInbox(({ query }) =>
      query.after === '41'
        ? listOf([anInboxItem({ id: 'older', body: 'An older one.' })])
        : listOf([anInboxItem({ body: 'A newer one.' })], { next: '41' })
    );
    const row = await screen.findByText('A newer one.');

    await act(async () => fireEvent(row, 'endReached'));

    expect(await screen.findByText('An older one.')).toBeOnTheScreen();
  });

  test('reads the next page though the end was reached during a refresh', async () => {
    const { phone, server } = await fakeWorld();
    const firstPage = listOf([anInboxItem({ body: 'A newer one.', readAt: at('06:00') })], {
      next: '41',
    });
    server.answer('GET /inbox', firstPage);
    await launch(phone);
    await passTime(10 * SECOND);
    server.delay('GET /inbox', 5 * SECOND, firstPage);
    await press(/^Notifications/);
    const row = await screen.findByText('A newer one.');

    await act(async () => fireEvent(row, 'endReached'));
    await passTime(6 * SECOND);

    expect(server.requestsTo('GET /inbox').at(-1).query.after).toBe('41');
  });

  test('says when it is empty', async () => {
    await openInbox(listOf([]));

    expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  });

  test('loads on Retry after a failure', async () => {
    const { phone, server } = await fakeWorld();
    server.refuse('GET /inbox', 500, 'server_error');
    await launch(phone);
    await press('Notifications');
    await screen.findByText('This did not load');
    server.answerAsUsual('GET /inbox');

    await press('Retry');

    expect(await screen.findByText(anInboxItem().body)).toBeOnTheScreen();
  });
});

describe('the banner', () => {
  const banner = () => screen.queryByText('Notifications are off');

  test('is absent while notifications are allowed', async () => {
    await launchWithFakeGateway({ permission: 'allowed' });

    expect(banner()).not.toBeOnTheScreen();
  });

  test('leaves the asking to its button', async () => {
    const { phone } = await launchWithFakeGateway({ permission: 'notAllowed' });

    expect(banner()).toBeOnTheScreen();
    expect(phone.notifications.askPermission).not.toHaveBeenCalled();
  });

  test('asks without leaving the app while the system lets it', async () => {
    const { phone } = await launchWithFakeGateway({ permission: 'notAllowed' });

    await press('Allow');

    expect(banner()).not.toBeOnTheScreen();
    expect(phone.system.openSettings).not.toHaveBeenCalled();
  });

  test('offers the settings once the rider has refused', async () => {
    const { phone } = await launchWithFakeGateway({ permission: 'notAllowed' });
    phone.notifications.permissionOnceAsked = 'blocked';

    await press('Allow');

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  test('goes when the rider comes back with notifications allowed', async () => {
    const { phone } = await launchWithFakeGateway({ permission: 'blocked' });
    await leaveApp(phone);
    phone.notifications.permission = 'allowed';

    await returnToApp(phone);

    expect(banner()).not.toBeOnTheScreen();
  });

  const dismissAndReopenAfter = async (absence) => {
    const { phone } = await launchWithFakeGateway({ permission: 'blocked' });
    await press('Later');
    jest.setSystemTime(Date.now() + absence);
    await restart(phone);
  };

  test('stays dismissed within the week', async () => {
    await dismissAndReopenAfter(7 * DAY - MINUTE);

    expect(banner()).not.toBeOnTheScreen();
  });

  test('returns a week after it was dismissed', async () => {
    await dismissAndReopenAfter(7 * DAY + MINUTE);

    expect(banner()).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test("leads to the phone's settings while notifications are blocked", async () => {
    const { phone } = await launchWithFakeGateway({ permission: 'blocked' });
    await press('Settings');

    await press(/Allow them in the phone's settings/);

    expect(phone.system.openSettings).toHaveBeenCalledTimes(1);
  });

  const chooseBusAlert = async (choice) => {
    await press('Settings');
    await press(/When my bus is near/);
    await choose(choice);
    await press('Save');
  };

  test.each([
    ['Off', 0],
    ['10 minutes before', 10],
  ])('saves the bus alert as %s', async (choice, busAlertMinutes) => {
    const { server } = await launchWithFakeGateway();

    await chooseBusAlert(choice);

    expect(server.requestsTo('PATCH /account')).toMatchObject([{ body: { busAlertMinutes } }]);
    expect(screen.getByRole('button', { name: choice })).toBeOnTheScreen();
  });

  test('keeps a choice of bus alert that could not be saved', async () => {
    const { server } = await launchWithFakeGateway();
    server.refuse('PATCH /account', 500, 'server_error');

    await chooseBusAlert('Off');

    expect(screen.getByRole('radio', { name: 'Off' })).toBeChecked();
  });
});
