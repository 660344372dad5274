import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { A, B, bus, C, D, tripAt } from './support/trips';
import { map, openTrackBus, pushTrip, settle, watchingAt, worldAt } from './support/watching';
import { aLine, GIZA, idNumber, listOf, STOPS } from '../../../dev/fakeServer/records';
import { SECOND } from '../../../domain/time';
import { at } from '../../support/clock';
import { launch, press, type } from '../support/actions';
import { fakeWorld, passTime } from '../support/fakeWorld';

const PICKUP_ROW = 'Corniche, Your pickup, 07:10, 4 min';

const comingBuses = () => screen.getByLabelText('Coming buses');
const betweenBAndC = () => bus({ past: B, seen: '07:06' });

const DOKKI = aLine({
  id: idNumber(30),
  name: 'Dokki',
  number: 12,
  governorateId: GIZA.id,
  running: true,
});
const OPERA = { ...A, id: idNumber(31), lineId: DOKKI.id, name: 'Opera' };

const worldWithTwoLines = async () => {
  const { phone, server } = await fakeWorld();
  const isDokki = ({ params }) => params.id === DOKKI.id;
  server.answer('GET /lines', listOf([aLine(), DOKKI]));
  server.answer('GET /lines/:id', (request) => (isDokki(request) ? DOKKI : aLine()));
  server.answer('GET /lines/:id/stops', (request) => listOf(isDokki(request) ? [OPERA] : STOPS));
  return { phone, server };
};

const openPicker = async () => {
  const world = await worldWithTwoLines();
  await openTrackBus(world.phone);
  await press('Maadi. Change line');
  return world;
};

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

  test("leads back to the rider's own stop from another", async () => {
    await watchingAt('07:06', [betweenBAndC()]);
    await act(async () => fireEvent(map(), 'pressStop', D.id));

    await press('My stop');

    expect(screen.getByRole('heading', { name: 'Corniche' })).toBeOnTheScreen();
  });

  test('loses a stop that is deleted while it is open', async () => {
    const { server } = await watchingAt('06:45', [tripAt('07:00')]);
    server.answer('GET /lines/:id/stops', listOf([A, C, D]));

    await act(async () => server.push('line:changed', { lineId: A.lineId }));
    await settle();

    expect(map().props.stops).toEqual([A, C, D]);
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

describe('the line picker', () => {
  test('shows which lines are running', async () => {
    await openPicker();

    expect(await screen.findByRole('button', { name: 'Running now' })).toHaveTextContent(/Dokki/);
  });

  test('finds a line by its number in Arabic digits', async () => {
    await openPicker();

    await type('Search by name or number', '١٢');

    expect(screen.getByText('Dokki')).toBeOnTheScreen();
    expect(screen.queryByText('Maadi')).not.toBeOnTheScreen();
  });

  test('follows a line of another governorate with no subscription to it', async () => {
    const { server } = await openPicker();

    await press('Dokki');

    expect(await screen.findByText('Opera')).toBeOnTheScreen();
    expect(server.openSockets()[0].watchedLines).toContain(DOKKI.id);
  });
});

describe('favourites', () => {
  test('a starred line is a chip after a restart', async () => {
    const { phone } = await openPicker();
    await press('Add Dokki to favourites');
    screen.unmount();
    await openTrackBus(phone);

    await press('Dokki');

    expect(await screen.findByLabelText('Dokki. Change line')).toBeOnTheScreen();
  });

  test("a starred stop's chip leads back to it from another line", async () => {
    await openPicker();
    await press('Dokki');
    await press('Add Opera to favourites');
    await press('Maadi');

    await press('Opera');

    expect(await screen.findByRole('heading', { name: 'Opera' })).toBeOnTheScreen();
  });

  test('a second press takes the star off', async () => {
    await openPicker();
    await press('Add Dokki to favourites');

    await press('Remove Dokki from favourites');

    expect(screen.getByLabelText('Add Dokki to favourites')).toBeOnTheScreen();
  });
});

describe('with no line chosen', () => {
  test("a rider with no subscription starts at their governorate's line and its campus stop", async () => {
    const { phone, server } = await worldWithTwoLines();
    server.answer('GET /subscriptions', listOf([]));

    await openTrackBus(phone, 'Follow a line');

    expect(await screen.findByRole('heading', { name: 'Delta Gate' })).toBeOnTheScreen();
  });

  test('an organization with no lines says so', async () => {
    const { phone, server } = await fakeWorld();
    server.answer('GET /subscriptions', listOf([]));
    server.answer('GET /lines', listOf([]));

    await openTrackBus(phone, 'Follow a line');

    expect(await screen.findByText('No lines to follow yet')).toBeOnTheScreen();
  });
});
