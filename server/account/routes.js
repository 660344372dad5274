import { changePassword } from './changePassword.js';
import { listDeletionRequests, requestDeletion } from './deletionRequests.js';
import { eraseNow } from './erasure.js';
import { addFingerprint, listFingerprints, removeFingerprint } from './fingerprints.js';
import { changeUser, readUser } from './users.js';
import {
  accountChangeSchema,
  fingerprintSchema,
  passwordChangeSchema,
} from '../../domain/schemas/account.js';
import { admin, signedIn } from '../auth/access.js';

export const accountRoutes = [
  {
    route: 'GET /account',
    access: signedIn,
    handle: ({ user }, { pool, clock }) => readUser(pool, user.id, clock.now()),
  },
  { route: 'PATCH /account', access: signedIn, body: accountChangeSchema, handle: changeUser },
  {
    route: 'POST /account/password',
    access: signedIn,
    body: passwordChangeSchema,
    handle: changePassword,
  },
  { route: 'GET /account/fingerprints', access: signedIn, handle: listFingerprints },
  {
    route: 'POST /account/fingerprints',
    access: signedIn,
    body: fingerprintSchema,
    handle: addFingerprint,
  },
  { route: 'DELETE /account/fingerprints/:id', access: signedIn, handle: removeFingerprint },
  { route: 'POST /account/deletion-request', access: signedIn, handle: requestDeletion },
  { route: 'GET /admin/deletion-requests', access: admin, handle: listDeletionRequests },
  { route: 'POST /admin/deletion-requests/:id/erase', access: admin, handle: eraseNow },
];
