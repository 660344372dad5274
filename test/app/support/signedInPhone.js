import { createPhone } from './phone/createPhone';
import { createStoreFor } from '../../../src/state/device';
import { openSessionAtom } from '../../../src/state/session';

/** A phone on which that session was opened in an earlier run of the app. */
export const signedInPhone = async ({ server, session, language }) => {
  const phone = createPhone({ server, language });
  await createStoreFor(phone).set(openSessionAtom, session);
  return phone;
};
