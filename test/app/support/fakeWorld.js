import { act } from '@testing-library/react-native';

import { createPhone } from './phone/createPhone';
import { signedInPhone } from './signedInPhone';
import { createFakeServer } from '../../../dev/fakeServer/createFakeServer';
import { aUser } from '../../../dev/fakeServer/records';
import { START } from '../../support/clock';

/**
 * A phone and the fake server, on Jest's fake clock at 06:45 Cairo time on 7 February 2027.
 * `user` holds what differs from the usual rider. Set the server's answers, then `launch(phone)`.
 */
export const fakeWorld = async ({ user, language = 'en', signedIn = true, now = START } = {}) => {
  jest.useFakeTimers({ now });
  const server = createFakeServer({ user: aUser({ locale: language, ...user }) });
  if (!signedIn) return { server, phone: createPhone({ server: server.link, language }) };

  const session = { accessToken: 'old', refreshToken: 'a-refresh-token', user: server.user };
  return { server, phone: await signedInPhone({ server: server.link, session, language }) };
};

export const passTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

const setSignal = ({ phone, server }, hasSignal) =>
  act(async () => {
    server.setReachable(hasSignal);
    phone.network.setConnected(hasSignal);
  });

export const loseSignal = (world) => setSignal(world, false);

export const regainSignal = (world) => setSignal(world, true);
