import { screen } from '@testing-library/react-native';

import { homeWith, UNPAID } from './riderWorld';
import {
  aLine,
  aLiveTrip,
  aPlan,
  aReceipt,
  aSubscription,
  BADGE,
  idNumber,
  listOf,
  STOPS,
} from '../../../dev/fakeServer/records';
import { at, START } from '../../support/clock';
import { choose, press, select } from '../support/actions';
import { loseSignal } from '../support/fakeWorld';

const openLine = async ({ subscriptions = [], answers } = {}) => {
  const world = await homeWith(subscriptions, { answers });
  await press('Lines');
  await press(/Maadi/);
  await screen.findByText('Stops and times');
  return world;
};

const withTrips = (trips, nextTrip = null) => ({
  answers: { 'GET /lines/:id/live': { serverTime: START.toISOString(), trips, nextTrip } },
});

describe('Lines', () => {
  test("lists a line's direction, number of stops and monthly fee", async () => {
    await homeWith([]);

    await press('Browse lines');

    const row = await screen.findByRole('button', { name: /Maadi/ });
    expect(row).toHaveTextContent(/To campus · 4 stops.*EGP 900/);
  });

  test('asks staff who have no governorate to choose one', async () => {
    await homeWith([], { user: { role: 'supervisor', governorateId: null } });
    await press('My rides');
    await press('Lines');

    await press('Choose a governorate');
    await choose('Cairo');
    await press('Save');

    expect(await screen.findByRole('button', { name: /Maadi/ })).toBeOnTheScreen();
  });

  test('says when the governorate has no lines', async () => {
    await homeWith([], { answers: { 'GET /lines': listOf([]) } });

    await press('Lines');

    expect(await screen.findByText('No lines in this governorate yet')).toBeOnTheScreen();
    expect(await screen.findByText('Cairo')).toBeOnTheScreen();
  });
});

describe('Line detail', () => {
  test("shows the stops in order with the next trip's times", async () => {
    await openLine();

    expect(await screen.findByText('Trip at 07:00')).toBeOnTheScreen();
    expect(screen.root).toHaveTextContent(/Arab Square07:00Basateen07:05Corniche07:10/);
  });

  test("steps to a later trip's times", async () => {
    const date = '2027-02-08';
    const departsAt = at('08:30', date).toISOString();
    const tomorrow = aLiveTrip({ id: idNumber(90), date, departAt: '08:30', departsAt });
    await openLine(withTrips([aLiveTrip()], tomorrow));

    await press('Later trip');

    expect(screen.getByText('Monday 8 February')).toBeOnTheScreen();
    expect(screen.getByText('08:45')).toBeOnTheScreen();
  });

  test('counts minutes from the first stop when no trip is scheduled', async () => {
    await openLine(withTrips([]));

    expect(await screen.findByText(/No trips are scheduled yet/)).toBeOnTheScreen();
    expect(screen.getByText('15 min')).toBeOnTheScreen();
  });

  test('does not offer a second subscription to the same line', async () => {
    await openLine({ subscriptions: [UNPAID] });

    expect(screen.queryByRole('button', { name: 'Subscribe' })).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'My subscription' })).toBeOnTheScreen();
  });

  test('takes no subscription to a line without a plan', async () => {
    await openLine({ answers: { 'GET /lines/:id/plans': listOf([]) } });

    expect(screen.getByText('This line is not taking subscriptions now.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });
});

describe('Subscribe', () => {
  const chooseStops = async (pickup, dropOff) => {
    await press('Subscribe');
    await select('Pickup stop', pickup);
    await select('Drop-off stop', dropOff);
  };

  test('sends the chosen plan and stops', async () => {
    const semester = aPlan({ id: idNumber(90), kind: 'semester' });
    const answers = { 'GET /lines/:id/plans': listOf([aPlan(), semester]) };
    const { server } = await openLine({ answers });
    await chooseStops('Basateen', 'Delta Gate');
    await choose(/Semester/);

    await press('Continue to payment');

    expect(server.requestsTo('POST /subscriptions')[0].body).toEqual({
      lineId: BADGE.id,
      planId: semester.id,
      pickupStopId: STOPS[1].id,
      dropStopId: STOPS[3].id,
    });
  });

  test('starts with the campus as the drop-off on a line to it', async () => {
    await openLine();

    await press('Subscribe');

    expect(screen.getByRole('button', { name: 'Drop-off stop' })).toHaveTextContent(/Delta Gate/);
  });

  test('starts with the first stop as the pickup on a line from the campus', async () => {
    await openLine({ answers: { 'GET /lines/:id': aLine({ direction: 'from_site' }) } });

    await press('Subscribe');

    expect(screen.getByRole('button', { name: 'Pickup stop' })).toHaveTextContent(/Arab Square/);
  });

  test('offers only the stops after the pickup for the drop-off', async () => {
    await openLine();
    await press('Subscribe');
    await select('Pickup stop', 'Corniche');

    await press('Drop-off stop');

    expect(screen.getByRole('radio', { name: 'Delta Gate' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /Basateen|Corniche/ })).not.toBeOnTheScreen();
  });

  test('clears a drop-off that a new pickup has passed', async () => {
    await openLine();
    await chooseStops('Arab Square', 'Basateen');
    await select('Pickup stop', 'Corniche');

    await press('Continue to payment');

    expect(screen.getByText('This is required.')).toBeOnTheScreen();
  });

  test('carries on to Upload receipt when a retry finds that the first try got through', async () => {
    const { server } = await openLine();
    await chooseStops('Corniche', 'Delta Gate');
    server.answer('GET /subscriptions', listOf([UNPAID]));
    server.refuse('POST /subscriptions', 409, 'already_subscribed', { subscriptionId: UNPAID.id });

    await press('Continue to payment');

    expect(await screen.findByText('Amount due')).toBeOnTheScreen();
  });
});

describe('My subscriptions & receipts', () => {
  const openSubscriptions = async (subscriptions) => {
    const world = await homeWith(subscriptions);
    await press('My subscriptions & receipts');
    await screen.findByText('Maadi');
    return world;
  };

  test('lists each receipt with its status, and the reason for a rejection', async () => {
    const receipts = [
      aReceipt({ status: 'approved', reference: '771204' }),
      aReceipt({ id: idNumber(90), status: 'rejected', reference: '5', reason: 'Wrong account' }),
    ];

    await openSubscriptions([aSubscription({ receipts })]);

    expect(screen.root).toHaveTextContent(/Approved7 February 2027 · Ref. 771204/);
    expect(screen.root).toHaveTextContent(/Rejected.*Wrong account/);
  });

  test('renews an active subscription at the price now due', async () => {
    await openSubscriptions([aSubscription({ amountDue: 950 })]);

    await press('Renew');

    expect(screen.getByText('EGP 950')).toBeOnTheScreen();
  });

  test('cancels one that is not yet active, after asking', async () => {
    const { server } = await openSubscriptions([UNPAID]);
    await press('Cancel subscription');
    server.answer('GET /subscriptions', listOf([{ ...UNPAID, status: 'cancelled' }]));

    await press('Yes, cancel');

    expect(server.requestsTo('POST /subscriptions/:id/cancel')).toHaveLength(1);
    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  test('leads to the lines when the only subscription is cancelled', async () => {
    await openSubscriptions([{ ...UNPAID, status: 'cancelled' }]);

    expect(screen.getByRole('button', { name: 'Browse lines' })).toBeOnTheScreen();
  });

  test('does not offer to cancel an active one', async () => {
    await openSubscriptions([aSubscription()]);

    expect(screen.queryByText('Cancel subscription')).not.toBeOnTheScreen();
  });

  test('disables cancelling while offline', async () => {
    const world = await openSubscriptions([UNPAID]);

    await loseSignal(world);

    expect(screen.getByRole('button', { name: 'Cancel subscription' })).toBeDisabled();
  });
});
