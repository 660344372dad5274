import { screen } from '@testing-library/react-native';

import { OMAR, passOf, rosterOf, SALMA } from './riders';
import { supervisorWorld } from '../supervisor/supervisorWorld';
import { launch, press } from '../support/actions';
import { loseSignal } from '../support/fakeWorld';
import { showToCamera } from '../support/scanActions';

export const ROSTER = 'GET /trips/:id/roster';
export const BOARDINGS = 'POST /boardings';

/** Today's trips, just after the supervisor has started one that expects those riders. */
export const startTripWith = async (riders = [OMAR, SALMA]) => {
  const world = await supervisorWorld();
  world.server.answer(ROSTER, rosterOf(riders));
  await launch(world.phone);
  await press('Start trip');
  await screen.findByText('End trip');
  return world;
};

export const openScan = async (riders) => {
  const world = await startTripWith(riders);
  await press('Scan');
  await screen.findByTestId('camera');
  return world;
};

export const scan = (rider) => showToCamera(passOf(rider));

/** The Scan screen with no signal, and a scan of each of those riders in the queue. */
export const queueScans = async (riders) => {
  const world = await openScan(riders);
  await loseSignal(world);
  for (const rider of riders) await scan(rider);
  return world;
};

export const sentScans = (server) => server.requestsTo(BOARDINGS).flatMap(({ body }) => body.scans);

/** The server gives a batch's scans these results in order, and none to any further scan. */
export const answerScans = (server, ...results) =>
  server.answer(BOARDINGS, ({ body }) => ({
    results: results.map((result, index) => ({
      id: body.scans[index].id,
      boardedAt: null,
      ...result,
    })),
  }));
