import { act, screen } from '@testing-library/react-native';

import { phoneOf } from './support/realPhone';
import { launch, pickTime, press, type } from '../app/support/actions';
import { newSupervisor } from '../support/lines';
import { setUpServer } from '../support/server';
import { subscribedRider } from '../support/subscriptions';
import { alertsOf, drive, endTrip, liveTrip, newTrip, runningTrip } from '../support/trips';

setUpServer();

const busesOnMap = () => screen.getByTestId('line-map').props.buses;

const openAsSupervisorOf = async ({ line }) => {
  const phone = await phoneOf(await newSupervisor({ line }));
  await launch(phone);
  await screen.findByText('Start trip');
  return phone;
};

describe('Track bus', () => {
  test('a rider watches the bus come, go by and end its trip', async () => {
    const trip = await runningTrip();
    const [A, B, C, D] = trip.line.stops;
    const rider = await subscribedRider({ line: trip.line, pickup: C });
    await rider.call('PATCH /account', { governorateId: trip.line.governorateId });
    await launch(await phoneOf(rider));
    await press('Track bus');
    await screen.findByText('Live position unavailable');

    await act(() => drive(trip, { '06:46': A }));
    await screen.findByText('Leaves 07:00');
    expect(busesOnMap()).toMatchObject([{ lat: A.lat }]);

    await act(() => drive(trip, { '07:25': B }));
    await screen.findByText('5 min');
    expect(screen.getByText('20 min late')).toBeOnTheScreen();
    expect(busesOnMap()).toMatchObject([{ lat: B.lat }]);

    await act(() => drive(trip, { '07:30': C }));
    await screen.findByText('The bus is at your stop');

    await act(() => drive(trip, { '07:35': D }));
    await screen.findByText('The bus is past your stop');

    await act(() => endTrip(trip));
    await screen.findByText('The 07:00 trip has ended');
    expect(busesOnMap()).toEqual([]);
  });
});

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
