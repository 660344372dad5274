import * as records from './records.js';
import { passPublicKey } from '../../domain/pass.js';

const { listOf, STOPS } = records;

export const PASS_SIGNING_KEY = '3c'.repeat(32);

const NO_CONTENT = '';

/** Each route's answer until a test gives another: a body, or a function of the request. */
export const usualAnswers = ({ user, now }) => {
  const session = { accessToken: 'an-access-token', refreshToken: 'a-refresh-token', user };
  const serverTime = () => now().toISOString();

  return {
    'GET /health': { status: 'ok' },
    'GET /organizations': listOf([records.ORGANIZATION]),
    'GET /governorates': listOf([records.CAIRO, records.GIZA]),
    'POST /auth/register': { ...session, user: { ...user, governorateId: null } },
    'POST /auth/login': session,
    'POST /auth/refresh': session,
    'POST /auth/logout': NO_CONTENT,
    'POST /auth/reset/request': { triesLeft: 5, retryInSeconds: 60 },
    'POST /auth/reset/verify': { resetToken: 'a-reset-token' },
    'POST /auth/reset/complete': NO_CONTENT,

    'GET /account': user,
    'PATCH /account': ({ body }) => ({ ...user, ...body }),
    'POST /account/password': NO_CONTENT,
    'GET /account/fingerprints': listOf([records.aFingerprintPhone()]),
    'POST /account/fingerprints': {
      id: records.aFingerprintPhone().id,
      fingerprintCredential: 'a-fingerprint-credential',
    },
    'DELETE /account/fingerprints/:id': NO_CONTENT,
    'POST /account/deletion-request': () => ({ ...user, deletionRequestedAt: serverTime() }),

    'GET /lines': listOf([records.aLine()]),
    'GET /lines/supervised': listOf([records.aLine()]),
    'GET /lines/:id': records.aLine(),
    'GET /lines/:id/stops': listOf(STOPS),
    'GET /lines/:id/plans': listOf([records.aPlan()]),
    'GET /lines/:id/live': () => ({
      serverTime: serverTime(),
      trips: [records.aLiveTrip()],
      nextTrip: null,
    }),

    'GET /subscriptions': listOf([records.aSubscription()]),
    'POST /subscriptions': records.aSubscription({ status: 'pending_payment', passToken: null }),
    'POST /subscriptions/:id/cancel': records.aSubscription({ status: 'cancelled' }),
    'POST /subscriptions/:id/receipt': records.aReceipt(),
    'GET /receipts': listOf([records.aReceiptToReview()]),
    'GET /receipts/:id/image': new Uint8Array([0xff, 0xd8, 0xff, 0xd9]).buffer,
    'PATCH /receipts/:id': ({ body }) => records.aReceipt(body),

    'GET /inbox': listOf([records.anInboxItem({ readAt: serverTime() })], { unreadCount: 0 }),
    'GET /inbox/unread': listOf([]),
    'POST /inbox/read': NO_CONTENT,
    'POST /inbox/token': { inboxToken: 'an-inbox-token' },

    'GET /trips/today': listOf([records.aStaffTrip()]),
    'POST /trips/:id/start': records.aRunningStaffTrip({ sharingToken: 'a-sharing-token' }),
    'POST /trips/:id/end': records.aStaffTrip({ status: 'ended' }),
    'POST /trips/:id/cancel': records.aStaffTrip({ status: 'cancelled' }),
    'PUT /trips/:id/position': NO_CONTENT,
    'GET /trips/:id/roster': () =>
      listOf([records.aRosterEntry()], {
        passPublicKey: passPublicKey(PASS_SIGNING_KEY),
        serverTime: serverTime(),
      }),
    'POST /boardings': ({ body }) => ({
      results: body.scans.map(({ id, scannedAt }) => ({
        id,
        result: 'boarded',
        boardedAt: scannedAt,
        riderName: records.aRosterEntry().name,
      })),
    }),
    'POST /notices': records.aNotice(),

    'PATCH /admin/organization': ({ body }) => ({ ...records.ORGANIZATION, ...body }),
    'GET /admin/lines': listOf([records.aLine()]),
    'POST /admin/lines': records.aLine(),
    'PATCH /admin/lines/:id': records.aLine(),
    'DELETE /admin/lines/:id': NO_CONTENT,
    'POST /admin/lines/:id/stops': STOPS[0],
    'PUT /admin/lines/:id/stop-order': listOf(STOPS),
    'PATCH /admin/stops/:id': STOPS[0],
    'DELETE /admin/stops/:id': NO_CONTENT,
    'POST /admin/lines/:id/plans': records.aPlan(),
    'PATCH /admin/plans/:id': records.aPlan(),
    'DELETE /admin/plans/:id': NO_CONTENT,
    'GET /admin/lines/:id/trips': listOf([records.aTrip()]),
    'POST /admin/lines/:id/trips': listOf([records.aTrip()]),
    'PATCH /admin/trips/:id': records.aTrip(),
    'DELETE /admin/trips/:id': NO_CONTENT,
    'GET /admin/lines/:id/supervisors': listOf([records.aSupervisor()]),
    'POST /admin/lines/:id/supervisors': records.aSupervisor(),
    'DELETE /admin/lines/:id/supervisors/:userId': NO_CONTENT,
    'GET /admin/deletion-requests': listOf([records.aDeletionRequest()]),
    'POST /admin/deletion-requests/:id/erase': NO_CONTENT,
  };
};
