import { at, clock, TODAY } from '../../support/clock.js';
import { newLine } from '../../support/lines.js';
import { inParallel } from '../../support/parallel.js';
import { setUpServer } from '../../support/server.js';
import { newTrip, postNewTime, runningTrip } from '../../support/trips.js';

setUpServer();

const SUNDAYS = { date: TODAY, departAt: '07:00', repeat: { weekdays: [0], until: '2027-02-21' } };

const asAdmin = (line, route, body) => line.organization.admin.attempt(route, body);

const addTrips = async (line, form) =>
  (await asAdmin(line, `POST /admin/lines/${line.id}/trips`, form)).body;

const readPage = async (line, query = '') =>
  (await asAdmin(line, `GET /admin/lines/${line.id}/trips${query}`)).body;

const timesOf = ({ items }) => items.map((trip) => `${trip.date} ${trip.departAt}`);

test('makes a trip on each chosen weekday up to the end date', async () => {
  const repeat = { weekdays: [0, 4], until: '2027-02-14' };

  const made = await addTrips(await newLine(), { ...SUNDAYS, repeat });

  expect(timesOf(made)).toEqual(['2027-02-07 07:00', '2027-02-11 07:00', '2027-02-14 07:00']);
});

test('makes a term once when it is sent many times together', async () => {
  const line = await newLine();

  const replies = await inParallel(50, () => addTrips(line, SUNDAYS));

  expect(replies.flatMap(timesOf)).toHaveLength(3);
});

test('does not make a trip again after it was given a new time', async () => {
  const trip = await newTrip();
  await postNewTime(trip, '07:30');

  const made = await addTrips(trip.line, SUNDAYS);

  expect(timesOf(made)).toEqual(['2027-02-14 07:00', '2027-02-21 07:00']);
});

test('keeps the time of day when summer time begins', async () => {
  const repeat = { weekdays: [0], until: '2027-05-02' };

  const { items } = await addTrips(await newLine(), { ...SUNDAYS, date: '2027-04-25', repeat });

  expect(items).toMatchObject([
    { departsAt: '2027-04-25T05:00:00.000Z', utcOffsetMinutes: 120 },
    { departsAt: '2027-05-02T04:00:00.000Z', utcOffsetMinutes: 180 },
  ]);
});

test.each([
  ['the hour that summer time skips', '2027-04-30', '00:30', '2027-04-30T01:30+03:00'],
  ['the first morning of summer time', '2027-04-30', '07:00', '2027-04-30T07:00+03:00'],
  ['the hour that comes twice', '2027-10-28', '23:30', '2027-10-28T23:30+03:00'],
  ['the midnight after that hour', '2027-10-29', '00:00', '2027-10-29T00:00+02:00'],
])('times a trip set for %s', async (_, date, departAt, departsAt) => {
  const trip = await newTrip({ date, departAt });

  expect(new Date(trip.departsAt)).toEqual(new Date(departsAt));
});

test("refuses a day that is over in the organization's time zone", async () => {
  const line = await newLine();
  clock.set(at('00:30', '2027-02-08'));

  expect((await addTrips(line, SUNDAYS)).code).toBe('date_passed');
});

test('lists the timetable from today, a page at a time', async () => {
  const line = await newLine();
  const repeat = { weekdays: [0, 1, 2, 3, 4, 5, 6], until: '2027-05-19' };
  await addTrips(line, { ...SUNDAYS, repeat });
  clock.set(at('12:00', '2027-02-08'));

  const first = await readPage(line);
  const second = await readPage(line, `?after=${first.next}`);

  expect(first.items[0].date).toBe('2027-02-08');
  expect(second).toMatchObject({ items: [{ date: '2027-05-19' }], next: null });
});

test('refuses a cursor that it did not give', async () => {
  expect((await readPage(await newLine(), '?after=soon')).code).toBe('invalid_input');
});

test("changes a trip's time and keeps its date", async () => {
  const { id, line } = await newTrip();

  const { body } = await asAdmin(line, `PATCH /admin/trips/${id}`, { departAt: '07:15' });

  expect(body).toMatchObject({ date: TODAY, departAt: '07:15' });
});

test("refuses to move a trip to another trip's time", async () => {
  const { id, line } = await newTrip();
  await newTrip({ line, departAt: '08:00' });

  const { body } = await asAdmin(line, `PATCH /admin/trips/${id}`, { departAt: '08:00' });

  expect(body.code).toBe('trip_exists');
});

test('refuses to move a trip to a day that is over', async () => {
  const { id, line } = await newTrip();

  const { body } = await asAdmin(line, `PATCH /admin/trips/${id}`, { date: '2027-02-06' });

  expect(body.code).toBe('date_passed');
});

test.each(['PATCH', 'DELETE'])('refuses to %s a trip that has started', async (method) => {
  const { id, line } = await runningTrip();

  expect((await asAdmin(line, `${method} /admin/trips/${id}`)).body.code).toBe('trip_started');
});

test('deletes one trip of a term', async () => {
  const line = await newLine();
  const { items } = await addTrips(line, SUNDAYS);

  await asAdmin(line, `DELETE /admin/trips/${items[1].id}?andLater=false`);

  expect(timesOf(await readPage(line))).toEqual(['2027-02-07 07:00', '2027-02-21 07:00']);
});

test('deletes a trip and the later ones at its time', async () => {
  const line = await newLine();
  const { items } = await addTrips(line, SUNDAYS);
  await newTrip({ line, date: '2027-02-21', departAt: '15:00' });

  await asAdmin(line, `DELETE /admin/trips/${items[1].id}?andLater=true`);

  expect(timesOf(await readPage(line))).toEqual(['2027-02-07 07:00', '2027-02-21 15:00']);
});

test('spares a later trip that has run', async () => {
  const { id, line } = await newTrip();
  clock.set(at('07:00', '2027-02-08'));
  await runningTrip({ line, date: '2027-02-08' });

  await asAdmin(line, `DELETE /admin/trips/${id}?andLater=true`);

  expect(timesOf(await readPage(line))).toEqual(['2027-02-08 07:00']);
});

test("spares another line's later trips at the same time", async () => {
  const { id, line } = await newTrip();
  const other = await newTrip({ date: '2027-02-08' });

  await asAdmin(line, `DELETE /admin/trips/${id}?andLater=true`);

  expect(timesOf(await readPage(other.line))).toEqual(['2027-02-08 07:00']);
});
