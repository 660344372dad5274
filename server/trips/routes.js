import { cancelTrip, endTrip } from './finishTrip.js';
import { postNotice } from './postNotice.js';
import { readTodaysTrips } from './readTrips.js';
import { startTrip } from './startTrip.js';
import { addTrips, changeTrip, deleteTrips, listTimetable } from './timetable.js';
import { staffTripRecord } from './tripRecords.js';
import { tripChangeSchema, tripsSchema } from '../../domain/schemas/admin.js';
import {
  cancellationSchema,
  noticeSchema,
  timetablePageSchema,
  tripDeletionSchema,
} from '../../domain/schemas/trips.js';
import { admin, staff } from '../auth/access.js';
import { wholeList } from '../http/lists.js';

export const tripRoutes = [
  {
    route: 'GET /trips/today',
    access: staff,
    handle: async ({ user }, { pool, clock }) => {
      const trips = await readTodaysTrips(pool, user, clock.now());
      return wholeList(trips.map(staffTripRecord));
    },
  },
  { route: 'POST /trips/:id/start', access: staff, handle: startTrip },
  { route: 'POST /trips/:id/end', access: staff, handle: endTrip },
  { route: 'POST /trips/:id/cancel', access: staff, body: cancellationSchema, handle: cancelTrip },
  { route: 'POST /notices', access: staff, body: noticeSchema, handle: postNotice },
  {
    route: 'GET /admin/lines/:id/trips',
    access: admin,
    query: timetablePageSchema,
    handle: listTimetable,
  },
  { route: 'POST /admin/lines/:id/trips', access: admin, body: tripsSchema, handle: addTrips },
  { route: 'PATCH /admin/trips/:id', access: admin, body: tripChangeSchema, handle: changeTrip },
  {
    route: 'DELETE /admin/trips/:id',
    access: admin,
    query: tripDeletionSchema,
    handle: deleteTrips,
  },
];
