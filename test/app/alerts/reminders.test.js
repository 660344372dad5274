import { pushAlert } from './support';
import { aReceipt, aSubscription, anInboxItem, listOf } from '../../../dev/fakeServer/records';
import { HOUR, SECOND } from '../../../domain/time';
import { at } from '../../support/clock';
import { homeWith } from '../rider/riderWorld';
import { launch, leaveApp, returnToApp } from '../support/actions';
import { fakeWorld, passTime } from '../support/fakeWorld';
import { A, bus, C, tripAt } from '../tracking/support/trips';
import { serveTrips, settle } from '../tracking/support/watching';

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
