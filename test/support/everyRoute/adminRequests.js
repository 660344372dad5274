import { randomUUID } from 'node:crypto';

import { spareTrip } from './staffRequests.js';
import { addDaysTo } from '../../../domain/time.js';
import { MONTHLY_PLAN, newSupervisor, STOPS } from '../lines.js';
import { newRider } from '../people.js';

const [STOP] = STOPS;

const aboutTheLine = ({ admin, line }) => ({ by: admin, params: { id: line.id } });

const lineForm = ({ governorateId }) => ({
  governorateId,
  name: 'Maadi',
  direction: 'from_site',
  number: 7,
  color: '#1565c0',
});

export const adminRequests = {
  'PATCH /admin/organization': ({ admin }) => ({ by: admin, body: { paymentNote: 'Window 3.' } }),

  'GET /admin/lines': ({ admin }) => ({ by: admin }),
  'POST /admin/lines': ({ admin, line }) => ({
    by: admin,
    body: { ...lineForm(line), id: randomUUID() },
  }),
  'PATCH /admin/lines/:id': async ({ admin, spareLine }) => {
    const line = await spareLine();
    return { by: admin, params: { id: line.id }, body: { ...lineForm(line), active: false } };
  },
  'DELETE /admin/lines/:id': async ({ admin, spareLine }) => {
    const { id } = await spareLine([STOP]);
    return { by: admin, params: { id } };
  },

  'POST /admin/lines/:id/stops': async ({ admin, spareLine }) => {
    const { id } = await spareLine();
    return { by: admin, params: { id }, body: { ...STOP, id: randomUUID() } };
  },
  'PUT /admin/lines/:id/stop-order': (scene) => ({
    ...aboutTheLine(scene),
    body: { stopIds: scene.line.stops.map((stop) => stop.id) },
  }),
  'PATCH /admin/stops/:id': async ({ admin, spareLine }) => {
    const { stops } = await spareLine([STOP]);
    return { by: admin, params: { id: stops[0].id }, body: STOPS[1] };
  },
  'DELETE /admin/stops/:id': async ({ admin, spareLine }) => {
    const { stops } = await spareLine([STOP]);
    return { by: admin, params: { id: stops[0].id } };
  },

  'POST /admin/lines/:id/plans': async ({ admin, spareLine }) => {
    const { id } = await spareLine();
    return { by: admin, params: { id }, body: { ...MONTHLY_PLAN, id: randomUUID() } };
  },
  'PATCH /admin/plans/:id': async ({ admin, spareLine }) => {
    const { plan } = await spareLine();
    return { by: admin, params: { id: plan.id }, body: { ...MONTHLY_PLAN, price: 650 } };
  },
  'DELETE /admin/plans/:id': async ({ admin, spareLine }) => {
    const { plan } = await spareLine();
    return { by: admin, params: { id: plan.id } };
  },

  'GET /admin/lines/:id/trips': (scene) => ({
    ...aboutTheLine(scene),
    query: { after: `${scene.trip.date}T00:00` },
  }),
  'POST /admin/lines/:id/trips': async ({ admin, spareLine, trip: { date } }) => {
    const { id } = await spareLine();
    const repeat = { weekdays: [0, 1, 2, 3, 4], until: addDaysTo(date, 105) };
    return { by: admin, params: { id }, body: { date, departAt: '07:00', repeat } };
  },
  'PATCH /admin/trips/:id': async (scene) => {
    const { id, date } = await spareTrip(scene);
    return { by: scene.admin, params: { id }, body: { date, departAt: scene.freeTime() } };
  },
  'DELETE /admin/trips/:id': async (scene) => {
    const { id } = await spareTrip(scene);
    return { by: scene.admin, params: { id }, query: { andLater: 'true' } };
  },

  'GET /admin/lines/:id/supervisors': aboutTheLine,
  'POST /admin/lines/:id/supervisors': async (scene) => {
    const { phone, accountCode } = await newRider({ organization: scene.organization });
    return { ...aboutTheLine(scene), body: { phone, accountCode } };
  },
  'DELETE /admin/lines/:id/supervisors/:userId': async ({ admin, line }) => {
    const supervisor = await newSupervisor({ line });
    return { by: admin, params: { id: line.id, userId: supervisor.id } };
  },

  'GET /admin/deletion-requests': ({ admin }) => ({ by: admin }),
  'POST /admin/deletion-requests/:id/erase': async ({ admin, organization }) => {
    const leaver = await newRider({ organization });
    await leaver.call('POST /account/deletion-request');
    return { by: admin, params: { id: leaver.id } };
  },
};
