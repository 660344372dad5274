import { accountRoutes } from './account/routes.js';
import { authRoutes } from './auth/routes.js';
import { boardingRoutes } from './boardings/routes.js';
import { healthRoutes } from './health.js';
import { inboxRoutes } from './inbox/routes.js';
import { lineRoutes } from './lines/routes.js';
import { organizationRoutes } from './organizations/routes.js';
import { subscriptionRoutes } from './subscriptions/routes.js';
import { trackingRoutes } from './tracking/routes.js';
import { tripRoutes } from './trips/routes.js';

export const routes = [
  ...healthRoutes,
  ...organizationRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...lineRoutes,
  ...subscriptionRoutes,
  ...tripRoutes,
  ...trackingRoutes,
  ...boardingRoutes,
  ...inboxRoutes,
];
