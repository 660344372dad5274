import { A, B, bus, C, D, outlookAt, tripAt } from './support/trips';
import { aLine, STOPS } from '../../../dev/fakeServer/records';
import { describeTimeline } from '../../../src/screens/rider/TrackBus/describeTimeline';

const ride = { line: aLine(), stops: STOPS, stop: C, pickup: C, dropOff: D };

const rowsAt = (time, trips, stops = STOPS) =>
  describeTimeline(outlookAt(time, trips), { ...ride, stops }).rows;

const namesOf = (rows) => rows.map(({ name, text }) => name ?? text);

test('dims the stops that are passed and times the rest', () => {
  expect(rowsAt('07:06', [bus({ past: B, seen: '07:06' })])).toMatchObject([
    { name: 'Arab Square', isPassed: true },
    { name: 'Basateen', isPassed: true },
    { text: '07:00 bus, heading to Corniche' },
    { name: 'Corniche', time: '07:10', timeNote: '4 min' },
    { name: 'Delta Gate', time: '07:15', timeNote: '9 min' },
  ]);
});

test('marks the pickup and the drop-off', () => {
  const [, , pickup, dropOff] = rowsAt('06:45', [tripAt('07:00')]);

  expect([pickup.riderNote, dropOff.riderNote]).toEqual(['Your pickup', 'Your drop-off']);
});

test('puts a standing bus on its stop', () => {
  const [, basateen] = rowsAt('07:05', [bus({ atStop: B, seen: '07:05' })]);

  expect(basateen).toMatchObject({ mark: 'bus', busNote: 'The 07:00 bus is here' });
});

test('shows two buses, each in its place', () => {
  const trips = [
    bus({ past: C, seen: '07:12' }),
    bus({ departAt: '07:10', past: A, seen: '07:12' }),
  ];

  expect(namesOf(rowsAt('07:12', trips))).toEqual([
    'Arab Square',
    '07:10 bus, heading to Basateen',
    'Basateen',
    'Corniche',
    '07:00 bus, heading to Delta Gate',
    'Delta Gate',
  ]);
});

test('says where a silent bus was last seen', () => {
  const rows = rowsAt('07:09', [bus({ past: B, seen: '07:06' })]);

  expect(namesOf(rows)).toContain('07:00 bus, last seen before Corniche');
});

test('keeps a bus whose next stop was deleted during the trip', () => {
  const rows = rowsAt('07:02', [bus({ past: A, seen: '07:02' })], [A, C, D]);

  expect(namesOf(rows)).toContain('07:00 bus, heading to Corniche');
});

test("shows the next day's trip once today's has ended", () => {
  const nextTrip = tripAt('06:30', { date: '2027-02-08' });
  const outlook = outlookAt('09:00', [tripAt('07:00', { status: 'ended' })], { nextTrip });

  expect(describeTimeline(outlook, ride).title).toBe('Trip leaving tomorrow at 06:30');
});
