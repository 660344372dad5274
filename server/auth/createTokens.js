import { errors, jwtVerify, SignJWT } from 'jose';
import { createHmac, webcrypto } from 'node:crypto';

import { signedOut } from '../http/Refusal.js';

/** Signed tokens. Each names its purpose, so one made for one purpose is refused for any other. */
export const createTokens = (tokenSecret, clock) => {
  const key = webcrypto.subtle.importKey(
    'raw',
    Buffer.from(tokenSecret, 'hex'),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify']
  );

  const sign = async (purpose, claims, expiresAt) =>
    new SignJWT(claims)
      .setProtectedHeader({ alg: 'HS256' })
      .setAudience(purpose)
      .setExpirationTime(expiresAt)
      .sign(await key);

  const verify = async (purpose, token) => {
    try {
      const options = { algorithms: ['HS256'], audience: purpose, currentDate: clock.now() };
      const { payload } = await jwtVerify(token, await key, options);
      return payload;
    } catch (error) {
      throw error instanceof errors.JOSEError ? signedOut() : error;
    }
  };

  /** A hash that nobody can make, or test a guess against, without the server's secret. */
  const keyedHash = (purpose, text) =>
    createHmac('sha256', `${purpose}:${tokenSecret}`).update(text).digest('base64url');

  return { sign, verify, keyedHash };
};
