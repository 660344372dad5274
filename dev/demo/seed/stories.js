import { randomInt } from 'node:crypto';

import { drawReceipt } from './drawReceipt.js';
import { PLAN_DAYS } from './seedLine.js';

const subscribe = ({ rider, line, pickupStop }, planKind = 'monthly') =>
  rider.call('POST /subscriptions', {
    lineId: line.id,
    planId: line.plans[planKind].id,
    pickupStopId: pickupStop.id,
    dropStopId: line.stops.at(-1).id,
  });

const pay = async (
  { rider, organization, clock },
  subscription,
  amount = subscription.amountDue
) => {
  const reference = String(randomInt(10_000_000, 100_000_000));
  const photo = await drawReceipt({
    payee: organization.payee,
    payerPhone: rider.phone,
    amount,
    reference,
    paidAt: clock.now(),
  });

  const form = new FormData();
  form.append('amount', amount);
  form.append('reference', reference);
  form.append('image', new Blob([photo], { type: 'image/jpeg' }), 'receipt.jpg');
  return rider.call(`POST /subscriptions/${subscription.id}/receipt`, form);
};

const subscribeAndPay = async (scene, planKind) => pay(scene, await subscribe(scene, planKind));

const getApproved = async (scene, planKind) => {
  const receipt = await subscribeAndPay(scene, planKind);
  await scene.supervisor.call(`PATCH /receipts/${receipt.id}`, { status: 'approved' });
};

const getRejected = async (scene) => {
  const subscription = await subscribe(scene);
  const receipt = await pay(scene, subscription, subscription.amountDue - 200);
  const reason = scene.organization.rejectionReason;
  await scene.supervisor.call(`PATCH /receipts/${receipt.id}`, { status: 'rejected', reason });
};

const subscribeAndCancel = async (scene) => {
  const subscription = await subscribe(scene);
  await scene.rider.call(`POST /subscriptions/${subscription.id}/cancel`);
};

/** What a rider did, and how long ago, to stand where they do today. */
export const STORIES = {
  'no subscription': { daysAgo: 1, play: () => {} },
  'awaiting payment': { daysAgo: 1, play: subscribe },
  'in review': { daysAgo: 1, play: subscribeAndPay },
  rejected: { daysAgo: 2, play: getRejected },
  cancelled: { daysAgo: 6, play: subscribeAndCancel },
  active: { daysAgo: 12, play: (scene) => getApproved(scene, 'semester') },
  'ending in 3 days': { daysAgo: PLAN_DAYS.monthly - 3, play: getApproved },
  expired: { daysAgo: PLAN_DAYS.monthly + 5, play: getApproved },
};
