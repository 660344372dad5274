import { hashSecret, randomSecret } from './secrets.js';

// A refresh token is "family.secret". The family stays the same for the whole session, so a token
// of any age is traced to its session without a row for each.

const familyOf = (refreshToken) => refreshToken.split('.')[0];

export const firstRefreshToken = () => `${randomSecret()}.${randomSecret()}`;

/** A token always has the same successor, so a refresh and its retry agree in either order. */
export const successorOf = (refreshToken, tokens) =>
  `${familyOf(refreshToken)}.${tokens.keyedHash('refresh', refreshToken)}`;

export const hashFamily = (refreshToken) => hashSecret(familyOf(refreshToken));
