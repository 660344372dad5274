import axios from 'axios/dist/node/axios.cjs';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

import { at, clock } from './clock.js';
import { newLine } from './lines.js';
import { newRider } from './people.js';
import { addDaysTo } from '../../domain/time.js';

export const blankPhoto = ({ width = 60, height = 80 } = {}) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

/** Asks for the line's plan, from `pickup` (a stop or its name) to the last stop. */
export const subscriptionForm = (line, pickup = line.stops[0]) => ({
  lineId: line.id,
  planId: line.plan.id,
  pickupStopId: pickup.id ?? line.stops.find((stop) => stop.name === pickup).id,
  dropStopId: line.stops.at(-1).id,
});

export const receiptForm = async ({ image, ...fields } = {}) => {
  // axios brings its own form, which Jest's React Native presets leave alone.
  const form = axios.toFormData({ amount: '600', reference: 'TX-1001', ...fields });
  form.append('image', image ?? (await blankPhoto().jpeg().toBuffer()), 'receipt.jpg');
  return form;
};

export const subscribe = (rider, line, pickup) =>
  rider.call('POST /subscriptions', subscriptionForm(line, pickup));

/** The newest subscription of a rider, as it stands now. */
export const subscriptionOf = async (rider) => {
  const { items } = await rider.call('GET /subscriptions');
  return items[0];
};

export const attemptUpload = async (rider, fields) =>
  rider.attempt(`POST /subscriptions/${rider.subscription.id}/receipt`, await receiptForm(fields));

export const uploadReceipt = async (rider, fields) =>
  rider.call(`POST /subscriptions/${rider.subscription.id}/receipt`, await receiptForm(fields));

export const approve = (line, receipt) =>
  line.organization.admin.call(`PATCH /receipts/${receipt.id}`, { status: 'approved' });

export const reject = (line, receipt, reason = 'The photo is blurred') =>
  line.organization.admin.call(`PATCH /receipts/${receipt.id}`, { status: 'rejected', reason });

/** A new person, or `rider`, with their `line` and a `subscription` that awaits its receipt. */
export const unpaidRider = async ({ line, rider, name, locale, pickup } = {}) => {
  const ownLine = line ?? (await newLine());
  const person = rider ?? (await newRider({ organization: ownLine.organization, name, locale }));
  return { ...person, line: ownLine, subscription: await subscribe(person, ownLine, pickup) };
};

/** A receipt that awaits review, with its `rider` and `line`. */
export const pendingReceipt = async (options) => {
  const rider = await unpaidRider(options);
  return { ...(await uploadReceipt(rider)), rider, line: rider.line };
};

/** Uploads a receipt and has it approved. */
export const pay = async (rider) => approve(rider.line, await uploadReceipt(rider));

/** A person with their `line`, a paid `subscription` and its `passToken`. */
export const subscribedRider = async ({ endAt, ...options } = {}) => {
  const rider = await unpaidRider(options);
  const now = clock.now();
  if (endAt) clock.set(at('12:00', addDaysTo(endAt, -rider.subscription.durationDays)));
  await pay(rider);
  clock.set(now);

  const subscription = await subscriptionOf(rider);
  return { ...rider, subscription, passToken: subscription.passToken };
};

export const newScan = (trip, fields) => ({
  id: randomUUID(),
  tripId: trip.id,
  scannedAt: clock.now().toISOString(),
  offline: false,
  ...fields,
});

/** Sends scans as the trip's supervisor, and gives their results. */
export const sendScans = async (trip, scans) => {
  const { results } = await trip.supervisor.call('POST /boardings', { scans });
  return results;
};

export const scanPass = async (trip, passToken, fields) => {
  const [result] = await sendScans(trip, [newScan(trip, { passToken, ...fields })]);
  return result;
};
