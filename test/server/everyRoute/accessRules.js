// Who each route refuses, and with what. It is kept apart from the server's own rules on purpose.

const SIGNED_IN = { visitor: 'signed_out', inboxToken: 'signed_out', sharingToken: 'signed_out' };
const ITS_ORGANIZATION = { ...SIGNED_IN, outsideAdmin: 'not_found' };
const ITS_OWNER = {
  ...ITS_ORGANIZATION,
  otherRider: 'not_found',
  supervisor: 'not_found',
  admin: 'not_found',
};

const STAFF = { ...SIGNED_IN, otherRider: 'forbidden' };
const ITS_STAFF = { ...STAFF, otherSupervisor: 'forbidden', outsideAdmin: 'not_found' };
const ADMIN = { ...STAFF, supervisor: 'forbidden', otherSupervisor: 'forbidden' };
const ITS_ADMIN = { ...ADMIN, outsideAdmin: 'not_found' };

const NARROW_TOKEN = { visitor: 'signed_out', supervisor: 'signed_out', admin: 'signed_out' };

export const PUBLIC_ROUTES = [
  'GET /health',
  'GET /organizations',
  'GET /governorates',
  'POST /auth/register',
  'POST /auth/login',
  'POST /auth/refresh',
  'POST /auth/logout',
  'POST /auth/reset/request',
  'POST /auth/reset/verify',
  'POST /auth/reset/complete',
];

export const ROUTE_RULES = {
  'GET /account': SIGNED_IN,
  'PATCH /account': SIGNED_IN,
  'POST /account/password': SIGNED_IN,
  'GET /account/fingerprints': SIGNED_IN,
  'POST /account/fingerprints': SIGNED_IN,
  'DELETE /account/fingerprints/:id': ITS_OWNER,
  'POST /account/deletion-request': SIGNED_IN,

  'GET /lines': SIGNED_IN,
  'GET /lines/:id': ITS_ORGANIZATION,
  'GET /lines/:id/stops': ITS_ORGANIZATION,
  'GET /lines/:id/plans': ITS_ORGANIZATION,
  'GET /lines/:id/live': ITS_ORGANIZATION,

  'GET /subscriptions': SIGNED_IN,
  'POST /subscriptions': ITS_ORGANIZATION,
  'POST /subscriptions/:id/cancel': ITS_OWNER,
  'POST /subscriptions/:id/receipt': ITS_OWNER,
  'GET /receipts/:id/image': ITS_STAFF,

  'GET /inbox': SIGNED_IN,
  'POST /inbox/read': ITS_OWNER,
  'POST /inbox/token': SIGNED_IN,
  'GET /inbox/unread': { ...NARROW_TOKEN, sharingToken: 'signed_out' },

  'GET /lines/supervised': STAFF,
  'GET /receipts': STAFF,
  'PATCH /receipts/:id': ITS_STAFF,
  'GET /trips/today': STAFF,
  'POST /trips/:id/start': ITS_STAFF,
  'POST /trips/:id/end': ITS_STAFF,
  'POST /trips/:id/cancel': ITS_STAFF,
  'PUT /trips/:id/position': {
    ...NARROW_TOKEN,
    inboxToken: 'signed_out',
    otherSharingToken: 'forbidden',
    outsideSharingToken: 'forbidden',
  },
  'GET /trips/:id/roster': ITS_STAFF,
  'POST /boardings': { ...STAFF, otherSupervisor: 'invalid', outsideAdmin: 'invalid' },
  'POST /notices': ITS_STAFF,

  'PATCH /admin/organization': ADMIN,
  'GET /admin/lines': ADMIN,
  'POST /admin/lines': ADMIN,
  'PATCH /admin/lines/:id': ITS_ADMIN,
  'DELETE /admin/lines/:id': ITS_ADMIN,
  'POST /admin/lines/:id/stops': ITS_ADMIN,
  'PUT /admin/lines/:id/stop-order': ITS_ADMIN,
  'PATCH /admin/stops/:id': ITS_ADMIN,
  'DELETE /admin/stops/:id': ITS_ADMIN,
  'POST /admin/lines/:id/plans': ITS_ADMIN,
  'PATCH /admin/plans/:id': ITS_ADMIN,
  'DELETE /admin/plans/:id': ITS_ADMIN,
  'GET /admin/lines/:id/trips': ITS_ADMIN,
  'POST /admin/lines/:id/trips': ITS_ADMIN,
  'PATCH /admin/trips/:id': ITS_ADMIN,
  'DELETE /admin/trips/:id': ITS_ADMIN,
  'GET /admin/lines/:id/supervisors': ITS_ADMIN,
  'POST /admin/lines/:id/supervisors': ITS_ADMIN,
  'DELETE /admin/lines/:id/supervisors/:userId': ITS_ADMIN,
  'GET /admin/deletion-requests': ADMIN,
  'POST /admin/deletion-requests/:id/erase': ITS_ADMIN,
};

export const EVENT_RULES = {
  'line:watch': ITS_ORGANIZATION,
  // It changes only what the sender's own socket hears.
  'line:unwatch': SIGNED_IN,
};
