import { randomUUID } from 'node:crypto';

import { MAX_STOPS_PER_LINE } from '../../../domain/limits.js';
import { newLine } from '../../support/lines.js';
import { inParallel } from '../../support/parallel.js';
import { setUpServer } from '../../support/server.js';
import { attemptUpload, subscribedRider, unpaidRider } from '../../support/subscriptions.js';
import { runningTrip } from '../../support/trips.js';

setUpServer();

const STOP_E = { name: 'E', lat: 30.04, lng: 31.2, scheduledOffsetMin: 20 };

let line;
let admin;

beforeEach(async () => {
  line = await newLine();
  admin = line.organization.admin;
});

const idOf = (name) => line.stops.find((stop) => stop.name === name).id;

const addStop = (stop) => admin.attempt(`POST /admin/lines/${line.id}/stops`, stop);

const reorder = (names) =>
  admin.attempt(`PUT /admin/lines/${line.id}/stop-order`, { stopIds: names.map(idOf) });

const timetable = async () => {
  const { items } = await admin.call(`GET /lines/${line.id}/stops`);
  return items.map((stop) => `${stop.order}. ${stop.name} +${stop.scheduledOffsetMin}`);
};

test('adds a stop last, and once however often it is sent', async () => {
  const stop = { ...STOP_E, id: randomUUID() };

  await Promise.all([addStop(stop), addStop(stop)]);

  expect(await timetable()).toEqual(['1. A +0', '2. B +5', '3. C +10', '4. D +15', '5. E +20']);
});

test('refuses a new stop that is due before the last', async () => {
  const { body } = await addStop({ ...STOP_E, scheduledOffsetMin: 14 });

  expect(body.code).toBe('offsets_fall');
});

test('refuses the stops past the limit', async () => {
  const replies = await inParallel(MAX_STOPS_PER_LINE, () => addStop(STOP_E));

  const refused = replies.filter(({ body }) => body.code === 'too_many_stops');
  expect(refused).toHaveLength(line.stops.length);
});

test('changes only the fields that are sent', async () => {
  const stop = await admin.call(`PATCH /admin/stops/${idOf('B')}`, { name: 'Ramses' });

  expect(stop).toEqual({ ...line.stops[1], name: 'Ramses' });
});

test('does not let a stop become due after the next one', async () => {
  const { body } = await admin.attempt(`PATCH /admin/stops/${idOf('B')}`, {
    scheduledOffsetMin: 11,
  });

  expect(body.code).toBe('offsets_fall');
  expect(await timetable()).toContain('2. B +5');
});

test('leaves the offsets in their places when stops are reordered', async () => {
  await reorder(['A', 'C', 'B', 'D']);

  expect(await timetable()).toEqual(['1. A +0', '2. C +5', '3. B +10', '4. D +15']);
});

test.each(['ABC', 'ABCC', 'ABCDD'])('refuses the order %s for four stops', async (names) => {
  const { body } = await reorder([...names]);

  expect(body.code).toBe('invalid_input');
});

test("refuses an order that puts a paying rider's drop-off before their pickup", async () => {
  await subscribedRider({ line, pickup: 'C' });

  const { body } = await reorder(['A', 'B', 'D', 'C']);

  expect(body).toMatchObject({ code: 'order_in_use', count: 1 });
  expect(await timetable()).toContain('3. C +10');
});

test('refuses to renew a lapsed subscription whose stops have changed places', async () => {
  const rider = await subscribedRider({ line, pickup: 'C', endAt: '2027-02-06' });
  await reorder(['A', 'B', 'D', 'C']);

  const { body } = await attemptUpload(rider);

  expect(body.code).toBe('stops_out_of_order');
});

test('closes the gap that a deleted stop leaves', async () => {
  await admin.call(`DELETE /admin/stops/${idOf('B')}`);

  expect(await timetable()).toEqual(['1. A +0', '2. C +10', '3. D +15']);
});

test.each(['pickupStopId', 'dropStopId'])("keeps a subscription's %s", async (field) => {
  const { subscription } = await unpaidRider({ line });

  const { body } = await admin.attempt(`DELETE /admin/stops/${subscription[field]}`);

  expect(body).toMatchObject({ code: 'in_use', usedBy: 'subscriptions', count: 1 });
});

test('keeps the stops of a running trip', async () => {
  await runningTrip({ line });

  const { body } = await admin.attempt(`DELETE /admin/stops/${idOf('B')}`);

  expect(body).toMatchObject({ code: 'in_use', usedBy: 'trips', count: 1 });
});
