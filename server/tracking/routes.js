import { readLiveLine } from './readLiveLine.js';
import { sharingPhone } from './sharing.js';
import { takeFix } from './takeFix.js';
import { positionSchema } from '../../domain/schemas/trips.js';
import { signedIn } from '../auth/access.js';

export const trackingRoutes = [
  { route: 'PUT /trips/:id/position', access: sharingPhone, body: positionSchema, handle: takeFix },
  {
    route: 'GET /lines/:id/live',
    access: signedIn,
    handle: ({ user, params }, services) => readLiveLine(user, params.id, services),
  },
];
