import { act, screen } from '@testing-library/react-native';

import { phoneOf } from './support/realPhone';
import { launch, press } from '../app/support/actions';
import { setUpServer } from '../support/server';
import { subscribedRider } from '../support/subscriptions';
import { drive, endTrip, runningTrip } from '../support/trips';

setUpServer();

const busesOnMap = () => screen.getByTestId('line-map').props.buses;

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
