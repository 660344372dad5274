import { act, screen } from '@testing-library/react-native';

import { at } from '../../../support/clock';
import { launch, press } from '../../support/actions';
import { fakeWorld, passTime } from '../../support/fakeWorld';

export const LIVE = 'GET /lines/:id/live';

export const serveTrips = (server, trips, nextTrip = null) =>
  server.answer(LIVE, () => ({ serverTime: server.now().toISOString(), trips, nextTrip }));

export const worldAt = async (time, trips, nextTrip) => {
  const world = await fakeWorld({ now: at(time) });
  serveTrips(world.server, trips, nextTrip);
  return world;
};

/** Queries tell their screens on the next tick of the clock. */
export const settle = () => passTime(1);

export const openTrackBus = async (phone, button = 'Track bus') => {
  await launch(phone);
  await press(button);
  await settle();
  await settle();
};

/** The usual rider, with Track bus open at that time. */
export const watchingAt = async (time, trips, nextTrip) => {
  const world = await worldAt(time, trips, nextTrip);
  await openTrackBus(world.phone);
  return world;
};

export const pushTrip = async (server, trip) => {
  await act(async () =>
    server.push('trip:changed', { serverTime: server.now().toISOString(), trip })
  );
  await settle();
};

export const map = () => screen.getByTestId('line-map');
