import { aReceipt, aSubscription, listOf } from '../../../dev/fakeServer/records';
import { launch } from '../support/actions';
import { fakeWorld } from '../support/fakeWorld';

const NEVER_ACTIVE = { startAt: null, endAt: null, passToken: null };

export const UNPAID = aSubscription({ ...NEVER_ACTIVE, status: 'pending_payment' });

export const REJECTED = aSubscription({
  ...NEVER_ACTIVE,
  status: 'rejected',
  receipts: [aReceipt({ status: 'rejected', reason: 'The photo is blurred' })],
});

/** Opens Home for a rider with those subscriptions. `answers` are the server's, by route. */
export const homeWith = async (subscriptions, { answers = {}, ...options } = {}) => {
  const world = await fakeWorld(options);
  world.server.answer('GET /subscriptions', listOf(subscriptions));
  for (const [route, body] of Object.entries(answers)) world.server.answer(route, body);
  await launch(world.phone);
  return world;
};
