import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { A, B, bus, D, tripAt } from './support/trips';
import { map, openTrackBus, pushTrip, watchingAt, worldAt } from './support/watching';
import { SECOND } from '../../../domain/time';
import { at } from '../../support/clock';
import { launch, press } from '../support/actions';
import { passTime } from '../support/fakeWorld';

const PICKUP_ROW = 'Corniche, Your pickup, 07:10, 4 min';

const comingBuses = () => screen.getByLabelText('Coming buses');
const betweenBAndC = () => bus({ past: B, seen: '07:06' });

describe('the times', () => {
  test('are on Home too', async () => {
    const { phone } = await worldAt('07:06', [betweenBAndC()]);

    await launch(phone);

    expect(await screen.findByText('4 min')).toBeOnTheScreen();
  });

  test('tell a live bus from a timetabled one', async () => {
    await watchingAt('07:25', [bus({ atStop: B, seen: '07:25', late: 20 }), tripAt('08:00')]);

    expect(comingBuses()).toHaveTextContent(/07:30.*Live.*08:10.*Timetable/);
  });

  test('count down between fixes', async () => {
    await watchingAt('07:06:29', [betweenBAndC()]);

    await passTime(3 * SECOND);

    expect(screen.getByText('3 min')).toBeOnTheScreen();
  });

  test('slip with the clock while the bus stands in traffic', async () => {
    const { server } = await watchingAt('07:06', [betweenBAndC()]);

    jest.setSystemTime(at('07:16'));
    await pushTrip(server, bus({ past: B, seen: '07:16', late: 10 }));

    expect(screen.getByText('4 min')).toBeOnTheScreen();
    expect(screen.getByText('Arrives 07:20 · 1 stop away')).toBeOnTheScreen();
  });

  test('go stale by themselves, on the sheet and on the map', async () => {
    await watchingAt('07:07:59', [betweenBAndC()]);

    await passTime(3 * SECOND);

    expect(screen.getAllByText('Position stale')).toHaveLength(2);
    expect(screen.queryByText(/^\d+ min$/)).not.toBeOnTheScreen();
  });
});

describe('the map', () => {
  test('has no bus for a trip that nobody started', async () => {
    await watchingAt('07:06', [tripAt('07:00')]);

    expect(screen.getByText('Not started yet, was due 07:00')).toBeOnTheScreen();
    expect(map().props.buses).toEqual([]);
  });

  test('shows each bus where it really is, also off its route', async () => {
    const offRoute = bus({ departAt: '07:05', past: A, seen: '07:06', busLng: 31.21 });

    await watchingAt('07:06', [betweenBAndC(), offRoute]);

    expect(map().props.buses).toMatchObject([{ lng: 31.2 }, { lng: 31.21 }]);
  });

  test('gets the same stops and handler after a new fix, so it need not redraw them', async () => {
    const { server } = await watchingAt('07:06', [betweenBAndC()]);
    const { stops, onPressStop } = map().props;

    await pushTrip(server, bus({ past: B, seen: '07:06', busLat: 30.015 }));

    expect(map().props.stops).toBe(stops);
    expect(map().props.onPressStop).toBe(onPressStop);
  });

  test('says which of two buses is stale', async () => {
    await watchingAt('07:09', [betweenBAndC(), bus({ departAt: '07:05', past: A, seen: '07:09' })]);

    expect(screen.getByText('Position stale · 07:00 bus')).toBeOnTheScreen();
  });

  test('loses the bus when its trip ends', async () => {
    const { server } = await watchingAt('07:06', [betweenBAndC()]);

    await pushTrip(server, tripAt('07:00', { status: 'ended' }));

    expect(map().props.buses).toEqual([]);
  });

  test('is left alone once it is touched', async () => {
    const { server } = await watchingAt('07:06', [betweenBAndC()]);

    fireEvent(map(), 'touch');
    await pushTrip(server, bus({ past: B, seen: '07:06', busLat: 30.015 }));

    expect(map().props.isFollowing).toBe(false);
  });

  test('follows again after Recentre', async () => {
    await watchingAt('07:06', [betweenBAndC()]);
    fireEvent(map(), 'touch');

    await press('Recentre');

    expect(map().props.isFollowing).toBe(true);
  });

  test("gives a tapped stop's buses without moving", async () => {
    await watchingAt('07:06', [betweenBAndC()]);

    await act(async () => fireEvent(map(), 'pressStop', D.id));

    expect(comingBuses()).toHaveTextContent(/07:15/);
    expect(map().props.isFollowing).toBe(false);
  });
});

describe('the timeline', () => {
  test('opens when the sheet is dragged up', async () => {
    await watchingAt('07:06', [betweenBAndC()]);

    act(() =>
      fireGestureHandler(getByGestureTestId('sheet'), [
        { state: State.BEGAN },
        { state: State.END, translationY: -300 },
      ])
    );

    expect(screen.getByRole('button', { name: PICKUP_ROW })).toBeOnTheScreen();
  });

  test("gives a tapped stop's buses", async () => {
    await watchingAt('07:06', [betweenBAndC(), tripAt('08:00')]);
    await press('Show all stops');

    await press(/^Delta Gate/);

    expect(comingBuses()).toHaveTextContent(/07:15.*Live.*08:15.*Timetable/);
  });

  test.each([
    ['there is no map key', (maps) => Object.assign(maps, { isAvailable: false })],
    ['a screen reader is on', (maps) => maps.setScreenReader(true)],
  ])('alone says where the bus is and when it comes if %s', async (_, setUp) => {
    const { phone } = await worldAt('07:06', [betweenBAndC()]);
    setUp(phone.maps);

    await openTrackBus(phone);

    expect(screen.queryByTestId('line-map')).not.toBeOnTheScreen();
    expect(screen.getByText('07:00 bus, heading to Corniche')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: PICKUP_ROW })).toBeOnTheScreen();
  });
});
