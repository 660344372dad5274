import { act, configure } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import nodeAxios from 'axios/dist/node/axios.cjs';

import { linkToServer } from '../../../src/api/linkToServer';
import { createPhone } from '../../app/support/phone/createPhone';
import { signedInPhone } from '../../app/support/signedInPhone';
import { signIn } from '../../support/people';
import { server } from '../../support/server';

configure({ asyncUtilTimeout: 20_000 });

// A real server answers in its own time, so not every update can happen inside act().
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Jest's React Native presets have no working XHR, so requests go through Node's HTTP.
const sendOverHttp = nodeAxios.getAdapter('http');

const realLink = () => {
  const link = linkToServer(server.url, async (config) => {
    if (link.isCut) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return sendOverHttp({ ...config, proxy: false });
  });
  return link;
};

/** A phone that nobody has signed in on, talking to the real server. */
export const newPhoneOnServer = (language) => createPhone({ server: realLink(), language });

/** That person's phone, signed in with a session of its own on the real server. */
export const phoneOf = async (person, language) => {
  const { session } = await signIn(person);
  return signedInPhone({ server: realLink(), session, language });
};

export const setAirplaneMode = (phone, isOn) =>
  act(async () => {
    phone.server.isCut = isOn;
    phone.network.setConnected(!isOn);
  });
