import { A, B, bus, C, outlookAt, tripAt } from './support/trips';

const leadAt = (time, trips) => outlookAt(time, trips).lead?.trip.departAt;

test('a late bus comes before the next timetabled one', () => {
  const { coming } = outlookAt('07:25', [
    bus({ atStop: B, seen: '07:25', late: 20 }),
    tripAt('08:00'),
  ]);

  expect(coming).toMatchObject([
    { time: '07:30', state: 'live' },
    { time: '08:10', state: 'timetable' },
  ]);
});

test('a bus that has overtaken another leads', () => {
  const slow = bus({ past: A, seen: '07:16', late: 15 });
  const quick = bus({ departAt: '07:10', past: B, seen: '07:16' });

  expect(leadAt('07:16', [slow, quick])).toBe('07:10');
});

test('a bus on its way leads over one that has gone by', () => {
  const behind = bus({ departAt: '07:10', past: A, seen: '07:11' });

  expect(leadAt('07:11', [bus({ past: C, seen: '07:11' }), behind])).toBe('07:10');
});

test('a bus on its way leads over an earlier trip that nobody started', () => {
  const started = bus({ departAt: '07:10', past: A, seen: '07:12' });

  expect(leadAt('07:12', [tripAt('07:00'), started])).toBe('07:10');
});

test('a bus that fell silent long ago does not hide a live one', () => {
  const live = bus({ departAt: '08:00', past: A, seen: '08:02' });

  expect(leadAt('08:02', [bus({ past: A, seen: '07:02' }), live])).toBe('08:00');
});

test('a bus that has only just fallen silent still leads', () => {
  const behind = bus({ departAt: '07:10', past: A, seen: '07:11' });

  expect(leadAt('07:11', [bus({ past: B, seen: '07:07' }), behind])).toBe('07:00');
});

test('a morning trip that never ran gives way to the afternoon one', () => {
  expect(leadAt('12:00', [tripAt('07:00'), tripAt('15:00')])).toBe('15:00');
});

test('an ended trip gives way to the next of the day', () => {
  expect(leadAt('07:20', [tripAt('07:00', { status: 'ended' }), tripAt('15:00')])).toBe('15:00');
});

test("a later trip's cancellation does not hide the next bus", () => {
  expect(leadAt('06:00', [tripAt('07:00'), tripAt('08:00', { status: 'cancelled' })])).toBe(
    '07:00'
  );
});

test('a trip that crosses midnight keeps counting down', () => {
  const trips = [bus({ departAt: '23:55', past: A, seen: '23:59:50' })];

  const { lead } = outlookAt('00:00', trips, { date: '2027-02-08' });

  expect(lead).toMatchObject({ state: 'live', minutes: 5, time: '00:05' });
});

test('a stop that was added after the trip started is not promised that bus', () => {
  const { coming } = outlookAt('07:02', [bus({ past: A, seen: '07:02' })], { stop: { id: 'new' } });

  expect(coming).toEqual([]);
});
