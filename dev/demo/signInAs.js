import { createCaller } from '../createCaller.js';
import { DEMO_PASSWORD } from './data/organizations.js';

/** A demo user's record with `call`, which signs in again whenever the access token runs out. */
export const signInAs = async (apiUrl, { phone }) => {
  const signIn = () =>
    createCaller(apiUrl).call('POST /auth/login', { phone, password: DEMO_PASSWORD });
  let session = await signIn();

  const call = async (route, body) => {
    try {
      return await createCaller(apiUrl, session.accessToken).call(route, body);
    } catch (error) {
      if (error.code !== 'signed_out') throw error;
      session = await signIn();
      return createCaller(apiUrl, session.accessToken).call(route, body);
    }
  };

  return { ...session.user, call };
};
