import { act, screen } from '@testing-library/react-native';

import { phoneOf } from './support/realPhone';
import { launch, pickTime, press, type } from '../app/support/actions';
import { newSupervisor } from '../support/lines';
import { setUpServer } from '../support/server';
import { subscribedRider } from '../support/subscriptions';
import { alertsOf, liveTrip, newTrip } from '../support/trips';

setUpServer();

const openAsSupervisorOf = async ({ line }) => {
  const phone = await phoneOf(await newSupervisor({ line }));
  await launch(phone);
  await screen.findByText('Start trip');
  return phone;
};

describe('Bus location', () => {
  test("a started trip's position reaches riders, and stops at End", async () => {
    const trip = await newTrip();
    const phone = await openAsSupervisorOf(trip);

    await press('Start trip');
    await screen.findByText('End trip');
    await act(() => phone.location.report({ lat: 30.001, lng: 31.2 }));
    expect(await act(() => liveTrip(trip))).toMatchObject({ busLat: 30.001, busLng: 31.2 });

    await press('End trip');
    await screen.findByText('End the 07:00 trip?');
    await press('End trip');
    await screen.findByText('07:00 · Ended');
    expect(await act(() => liveTrip(trip))).toMatchObject({ status: 'ended', busLat: null });
    expect(phone.location.isUpdating).toBe(false);
  });
});

describe('Post update', () => {
  test("a new time reaches the line's riders", async () => {
    const trip = await newTrip();
    const rider = await subscribedRider({ line: trip.line });
    await openAsSupervisorOf(trip);

    await press('Post update');
    await type('Message', 'Fog on the ring road.');
    await pickTime('New time (optional)', '07:20');
    await press('Send to riders');
    await screen.findByText('Update sent');

    const [notice] = await act(() => alertsOf(rider, 'notice'));
    expect(notice.body).toContain('07:20');
  });
});
