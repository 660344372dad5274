import { anyone } from './access.js';
import { signInWithFingerprint } from './fingerprintSignIn.js';
import { register, signInWithPassword } from './passwordSignIn.js';
import { completeReset } from './reset/completeReset.js';
import { requestCode } from './reset/requestCode.js';
import { verifyCode } from './reset/verifyCode.js';
import { endSession, refreshSession } from './sessions.js';
import {
  refreshSchema,
  registerSchema,
  resetCompleteSchema,
  resetRequestSchema,
  resetVerifySchema,
  signInSchema,
  signOutSchema,
} from '../../domain/schemas/auth.js';

export const authRoutes = [
  { route: 'POST /auth/register', access: anyone, body: registerSchema, handle: register },
  { route: 'POST /auth/login', access: anyone, body: signInSchema, handle: signInWithPassword },
  {
    route: 'POST /auth/refresh',
    access: anyone,
    body: refreshSchema,
    handle: ({ body }, services) =>
      body.refreshToken
        ? refreshSession(body.refreshToken, services)
        : signInWithFingerprint(body.fingerprintCredential, services),
  },
  {
    route: 'POST /auth/logout',
    access: anyone,
    body: signOutSchema,
    handle: ({ body }, services) => endSession(body.refreshToken, services),
  },
  {
    route: 'POST /auth/reset/request',
    access: anyone,
    body: resetRequestSchema,
    handle: requestCode,
  },
  { route: 'POST /auth/reset/verify', access: anyone, body: resetVerifySchema, handle: verifyCode },
  {
    route: 'POST /auth/reset/complete',
    access: anyone,
    body: resetCompleteSchema,
    handle: completeReset,
  },
];
