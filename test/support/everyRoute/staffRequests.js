import { randomUUID } from 'node:crypto';

import { SECOND } from '../../../domain/time.js';
import { clock } from '../clock.js';
import { callerWith } from '../server.js';
import { newScan, pendingReceipt } from '../subscriptions.js';
import { newTrip, startTrip } from '../trips.js';

export const spareTrip = ({ line, trip, freeTime }) =>
  newTrip({ line, date: trip.date, departAt: freeTime() });

const spareRunningTrip = async (scene) => startTrip(await spareTrip(scene), scene.supervisor);

export const staffRequests = {
  'GET /lines/supervised': ({ supervisor }) => ({ by: supervisor }),
  'GET /receipts': ({ supervisor }) => ({
    by: supervisor,
    query: { status: 'pending', after: '0' },
  }),
  'PATCH /receipts/:id': async ({ supervisor, line }) => {
    const { id } = await pendingReceipt({ line });
    return { by: supervisor, params: { id }, body: { status: 'approved' } };
  },

  'GET /trips/today': ({ supervisor }) => ({ by: supervisor }),
  'POST /trips/:id/start': async (scene) => {
    const { id } = await spareTrip(scene);
    return { by: scene.supervisor, params: { id } };
  },
  'POST /trips/:id/end': async (scene) => {
    const { id } = await spareRunningTrip(scene);
    return { by: scene.supervisor, params: { id } };
  },
  'POST /trips/:id/cancel': async (scene) => {
    const { id } = await spareTrip(scene);
    return { by: scene.supervisor, params: { id }, body: { reason: 'The bus broke down.' } };
  },
  'PUT /trips/:id/position': ({ trip, line }) => {
    // A fix is taken only if it is newer than the last.
    clock.advance(SECOND);
    const { lat, lng } = line.stops[0];
    return {
      by: callerWith(trip.sharingToken),
      params: { id: trip.id },
      body: { lat, lng, ageMs: 0, accuracy: 8, heading: 90, speed: 0 },
    };
  },
  'GET /trips/:id/roster': ({ supervisor, trip }) => ({ by: supervisor, params: { id: trip.id } }),
  'POST /boardings': async (scene) => {
    const rider = { subscriptionId: scene.rider.subscription.id, passToken: null };
    const scan = newScan(await spareRunningTrip(scene), rider);
    return { by: scene.supervisor, body: { scans: [scan] } };
  },
  'POST /notices': async (scene) => {
    const { id: tripId, lineId } = await spareTrip(scene);
    return {
      by: scene.supervisor,
      body: { id: randomUUID(), lineId, tripId, text: 'Fog.', newTime: scene.freeTime() },
    };
  },
};
