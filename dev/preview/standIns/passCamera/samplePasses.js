import { useQuery } from '@tanstack/react-query';

import { sendRequest } from '../../../../src/api/sendRequest';
import { useUser } from '../../../../src/state/user';
import { DEMO_ORGANIZATIONS, DEMO_PASSWORD } from '../../../demo/data/organizations';
import server from '../server';

const STORIES_WITH_A_PASS = ['active', 'ending in 3 days', 'expired'];

const sampleRidersOf = (organization) => {
  const demo = DEMO_ORGANIZATIONS.find(({ name }) => name === organization.name);
  return demo?.riders.filter(({ story }) => STORIES_WITH_A_PASS.includes(story)) ?? [];
};

/** Signs in as that demo rider for just long enough to read their pass. */
const fetchPassOf = async ({ name, phone }) => {
  const call = async (route, options) => (await sendRequest(server, route, options)).data;
  const { accessToken, refreshToken } = await call('POST /auth/login', {
    body: { phone, password: DEMO_PASSWORD },
  });
  const { items } = await call('GET /subscriptions', { token: accessToken });
  await call('POST /auth/logout', { body: { refreshToken } });
  return { name, passToken: items.find(({ passToken }) => passToken).passToken };
};

// A demo rider whose password was changed, or who was erased, is left out.
const fetchPasses = async (organization) => {
  const outcomes = await Promise.allSettled(sampleRidersOf(organization).map(fetchPassOf));
  return outcomes.filter(({ status }) => status === 'fulfilled').map(({ value }) => value);
};

/** Read once as the camera opens, so that they can also be scanned with the network off. */
export const useSamplePasses = () => {
  const { organization } = useUser();
  const { data = [] } = useQuery({
    queryKey: ['preview/samplePasses'],
    queryFn: () => fetchPasses(organization),
    staleTime: Infinity,
    meta: { savedFor: 0 },
  });
  return data;
};
