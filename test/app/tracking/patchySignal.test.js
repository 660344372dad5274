import { act, fireEvent, screen } from '@testing-library/react-native';

import { A, B, bus, tripAt } from './support/trips';
import {
  LIVE,
  map,
  openTrackBus,
  pushTrip,
  serveTrips,
  watchingAt,
  worldAt,
} from './support/watching';
import { createFakeSocket } from '../../../dev/fakeServer/createFakeSocket';
import { SECOND } from '../../../domain/time';
import { at } from '../../support/clock';
import { launch, leaveApp, press, restart, returnToApp } from '../support/actions';
import { loseSignal, passTime, regainSignal } from '../support/fakeWorld';

const pastA = () => bus({ past: A, seen: '07:02' });

describe('when the live call fails', () => {
  test.each([
    ['hangs', (server) => server.hang(LIVE)],
    ['answers 500', (server) => server.refuse(LIVE, 500, 'server_error')],
  ])('and %s, the timetable and Retry show', async (_, breakCall) => {
    const { phone, server } = await worldAt('07:02', []);
    breakCall(server);
    await openTrackBus(phone);

    await passTime(16 * SECOND);

    expect(screen.getByLabelText('Corniche, Your pickup, +10 min')).toBeOnTheScreen();
    expect(screen.getByText('Retry')).toBeOnTheScreen();
  });

  test('Retry brings the bus', async () => {
    const { phone, server } = await worldAt('07:02', []);
    server.refuse(LIVE, 500, 'server_error');
    await openTrackBus(phone);
    serveTrips(server, [pastA()]);

    await press('Retry');

    expect(await screen.findByText('8 min')).toBeOnTheScreen();
  });
});

test('no bus is called live while the phone is offline', async () => {
  const world = await watchingAt('07:02', [pastA()]);

  await loseSignal(world);

  expect(screen.getByText('Last estimate')).toBeOnTheScreen();
  expect(screen.queryByText(/^Live/)).not.toBeOnTheScreen();
});

describe('in the background', () => {
  test('the one socket rests', async () => {
    const { phone, server } = await watchingAt('07:02', [pastA()]);
    expect(server.openSockets()).toHaveLength(1);

    await leaveApp(phone);

    expect(server.openSockets()).toHaveLength(0);
  });

  const returnAfterTenMinutes = async ({ phone, server }) => {
    await leaveApp(phone);
    jest.setSystemTime(at('07:12'));
    const trips = [bus({ past: B, seen: '07:12', late: 5 })];
    server.delay(LIVE, SECOND, { serverTime: at('07:12').toISOString(), trips, nextTrip: null });
    await returnToApp(phone);
  };

  test('the position grows stale, which shows at once on return', async () => {
    await returnAfterTenMinutes(await watchingAt('07:02', [pastA()]));

    expect(screen.getByText('Last updated 10 min ago')).toBeOnTheScreen();
    expect(screen.getAllByText('Position stale')).toHaveLength(2);
  });

  test('the map keeps its place, and the bus is live again by itself on return', async () => {
    const world = await watchingAt('07:02', [pastA()]);
    const mapBefore = map();
    fireEvent(mapBefore, 'touch');

    await returnAfterTenMinutes(world);
    await passTime(2 * SECOND);

    expect(screen.getByText('3 min')).toBeOnTheScreen();
    expect(mapBefore).toBeOnTheScreen();
    expect(mapBefore.props.isFollowing).toBe(false);
  });
});

describe('on Home', () => {
  const homeAt = async (time, trips) => {
    const world = await worldAt(time, trips);
    await launch(world.phone);
    await screen.findByText('Your bus');
    await passTime(2 * SECOND);
    return world;
  };

  test('the last known state shows with its age after a restart with no signal', async () => {
    const world = await homeAt('07:02', [pastA()]);
    await loseSignal(world);

    jest.setSystemTime(at('07:03'));
    await restart(world.phone);

    expect(await screen.findByText('Offline · updated 1 min ago')).toBeOnTheScreen();
  });

  test('pushes come again when the signal does', async () => {
    const world = await homeAt('07:02', [pastA()]);
    await loseSignal(world);
    await regainSignal(world);

    await pushTrip(world.server, bus({ past: A, seen: '07:02', late: 4 }));

    expect(screen.getByText('12 min')).toBeOnTheScreen();
  });

  test('the bus still moves where WebSockets are blocked', async () => {
    const { phone, server } = await worldAt('07:02', [pastA()]);
    phone.server.createSocket = () => createFakeSocket({ isReachable: () => false });
    await launch(phone);
    await screen.findByText('8 min');

    serveTrips(server, [bus({ past: A, seen: '07:02:15', late: 4 })]);
    await passTime(16 * SECOND);

    expect(screen.getByText('12 min')).toBeOnTheScreen();
  });

  test('nothing is polled while the socket works', async () => {
    const { server } = await homeAt('07:02', [pastA()]);
    const asked = server.requestsTo(LIVE).length;

    await passTime(20 * SECOND);

    expect(server.requestsTo(LIVE)).toHaveLength(asked);
  });

  test('an edited timetable shows by itself', async () => {
    const { server } = await homeAt('06:45', [tripAt('07:00')]);
    serveTrips(server, [tripAt('07:30')]);

    await act(async () => server.push('line:changed', { lineId: A.lineId }));

    expect(await screen.findByText('Due 07:40')).toBeOnTheScreen();
  });

  test("the new day's trips are read at midnight", async () => {
    const { server } = await homeAt('23:59:55', []);
    serveTrips(server, [tripAt('06:30', { date: '2027-02-08' })]);

    await passTime(5 * SECOND);

    expect(await screen.findByText('Due 06:40')).toBeOnTheScreen();
  });

  test("a phone's clock that is an hour out changes nothing", async () => {
    const { phone, server } = await worldAt('08:02', [pastA()]);
    server.setTime(at('07:02'));

    await launch(phone);

    expect(await screen.findByText('8 min')).toBeOnTheScreen();
  });

  test.each(['06:02', '08:02'])(
    "setting the phone's clock to %s is undone by the next fix",
    async (time) => {
      const { server } = await homeAt('07:02', [pastA()]);
      jest.setSystemTime(at(time));
      server.setTime(at('07:03'));

      await pushTrip(server, bus({ past: A, seen: '07:03' }));

      expect(await screen.findByText('7 min')).toBeOnTheScreen();
    }
  );
});
