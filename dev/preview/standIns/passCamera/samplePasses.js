import { sendRequest } from '../../../../src/api/sendRequest';
import { DEMO_ORGANIZATIONS, DEMO_PASSWORD } from '../../../demo/data/organizations';
import server from '../server';

const STORIES_WITH_A_PASS = ['active', 'ending in 3 days', 'expired'];

export const sampleRidersOf = (organization) => {
  const demo = DEMO_ORGANIZATIONS.find(({ name }) => name === organization.name);
  return demo?.riders.filter(({ story }) => STORIES_WITH_A_PASS.includes(story)) ?? [];
};

/** Signs in as that demo rider for just long enough to read their pass. */
export const fetchPassOf = async ({ phone }) => {
  const call = async (route, options) => (await sendRequest(server, route, options)).data;
  const { accessToken, refreshToken } = await call('POST /auth/login', {
    body: { phone, password: DEMO_PASSWORD },
  });
  const { items } = await call('GET /subscriptions', { token: accessToken });
  await call('POST /auth/logout', { body: { refreshToken } });
  return items.find(({ passToken }) => passToken)?.passToken;
};
