import { decodeJwt } from 'jose';

import { clock } from './clock.js';
import { callerWith, server, visitor } from './server.js';
import { HOUR } from '../../domain/time.js';
import { createOrganization } from '../../server/organizations/createOrganization.js';

export const PASSWORD = 'a long password';

let count = 0;

export const newPhone = () => `+2010${String(++count).padStart(8, '0')}`;

/**
 * A user's record with `call` and `attempt`. Each call signs a fresh access token for the session,
 * so that a test can move the clock freely.
 */
const personIn = (session) => {
  const claims = decodeJwt(session.accessToken);
  const accessToken = () =>
    server.services.tokens.sign('access', claims, new Date(clock.now().getTime() + HOUR));

  return {
    ...session.user,
    session,
    accessToken,
    attempt: async (route, body) => callerWith(await accessToken()).attempt(route, body),
    call: async (route, body) => callerWith(await accessToken()).call(route, body),
  };
};

export const signIn = async ({ phone, password = PASSWORD }) =>
  personIn(await visitor.call('POST /auth/login', { phone, password }));

/** A new organization, with its first `admin` signed in. */
export const newOrganization = async ({ timeZone = 'Africa/Cairo' } = {}) => {
  const admin = { name: 'Hoda Samir', phone: newPhone(), password: PASSWORD };
  const organization = await createOrganization(
    { name: `University ${count}`, type: 'university', timeZone, admin },
    server.services
  );
  return { ...organization, admin: await signIn(admin) };
};

export const newRider = async ({ organization, name = 'Mona Adel', locale = 'en' } = {}) => {
  const { id: orgId } = organization ?? (await newOrganization());
  const form = { name, phone: newPhone(), password: PASSWORD, riderType: 'student', orgId, locale };
  return personIn(await visitor.call('POST /auth/register', form));
};
