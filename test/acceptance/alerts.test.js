import { screen, waitFor } from '@testing-library/react-native';

import { phoneOf } from './support/realPhone';
import { launch, leaveApp, press } from '../app/support/actions';
import { at, clock } from '../support/clock';
import { runJobs, setUpServer } from '../support/server';
import { approve, pendingReceipt, reject, subscribedRider } from '../support/subscriptions';
import { alertsOf, drive, runningTrip } from '../support/trips';

setUpServer();

const openHome = async (rider, permission = 'allowed') => {
  await rider.call('PATCH /account', { governorateId: rider.line.governorateId });
  const phone = await phoneOf(rider);
  phone.notifications.permission = permission;
  await launch(phone);
  await waitFor(() => expect(phone.notifications.isChecking).toBe(true));
  return phone;
};

const ofKind = (kind, notifications) => notifications.filter((each) => each.kind === kind);

describe('Notification banner', () => {
  test('appears on Home when permission is denied, and opens the system settings', async () => {
    const phone = await openHome(await subscribedRider(), 'blocked');
    await screen.findByText('Notifications are off');

    await press('Open settings');

    expect(phone.system.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('Approval and activation', () => {
  test('the rider gets an activation push, and Home turns active by itself', async () => {
    const receipt = await pendingReceipt();
    const phone = await openHome(receipt.rider);
    await screen.findByText(receipt.line.name);

    await approve(receipt.line, receipt);

    await screen.findByText('Active');
    expect(phone.notifications.shown).toMatchObject([{ title: 'Your subscription is active' }]);
  });
});

describe('A closed app', () => {
  test('finds a rejection in the background, and a tap on it shows the reason', async () => {
    const receipt = await pendingReceipt();
    const phone = await openHome(receipt.rider);
    screen.unmount();
    phone.notifications.terminate();
    await reject(receipt.line, receipt, 'The photo is blurred');

    await phone.notifications.runCheck();
    phone.notifications.tapNewest();
    await launch(phone);

    await screen.findByRole('heading', { name: 'My subscriptions & receipts' });
    expect(await screen.findByText(/The photo is blurred/)).toBeOnTheScreen();
  });

  test("shows the expiry reminder, and not the server's alert as well", async () => {
    const rider = await subscribedRider({ endAt: '2027-02-20' });
    const phone = await openHome(rider);
    await waitFor(() => expect(phone.notifications.waiting).toHaveLength(1));
    screen.unmount();
    clock.set(at('09:00', '2027-02-17'));
    phone.notifications.showWaiting();

    await runJobs();
    await phone.notifications.runCheck();

    expect(await alertsOf(rider, 'subscription_expiring')).toHaveLength(1);
    expect(ofKind('subscription_expiring', phone.notifications.shown)).toHaveLength(1);
  });

  test("shows the bus reminder, and not the server's alert as well", async () => {
    const trip = await runningTrip();
    const [A, B, C] = trip.line.stops;
    const rider = await subscribedRider({ line: trip.line, pickup: C });
    await drive(trip, { '06:58': A });
    const phone = await openHome(rider);
    await screen.findByText('Leaves 07:00');
    await leaveApp(phone);
    phone.notifications.showWaiting();

    await drive(trip, { '07:05': B });
    await phone.notifications.runCheck();

    expect(await alertsOf(rider, 'bus_near')).toHaveLength(1);
    expect(ofKind('bus_near', phone.notifications.shown)).toMatchObject([
      { body: 'Expected about 07:10, as of 06:58' },
    ]);
  });
});
