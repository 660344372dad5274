import { A, B, bus, C, D, outlookAt, tripAt } from './support/trips';
import i18n from '../../../src/i18n';
import { describeOutlook } from '../../../src/i18n/describeOutlook';
import { at } from '../../support/clock';

/** Everything that the amber head says, in order. */
const wordsAt = (time, trips, options) => {
  const outlook = outlookAt(time, trips, options);
  const words = describeOutlook(outlook, { isOwnStop: true, dropOff: D });
  const { figure, title, tag, details, freshness } = words;
  return [figure, title, tag?.label, ...details, freshness?.text].filter(Boolean);
};

afterEach(() => i18n.changeLanguage('en'));

describe('before a trip starts', () => {
  test('a day with no trip names the next one', () => {
    const nextTrip = tripAt('07:00', { date: '2027-02-09' });

    expect(wordsAt('06:45', [], { nextTrip })).toEqual([
      'No bus running',
      'Next bus: Tuesday 9 February at 07:10',
    ]);
  });

  test('a line with no trips at all says so', () => {
    expect(wordsAt('06:45', [])).toEqual(['No bus running', 'No later trip is planned yet.']);
  });

  test('a timetabled trip gives a clock time and no countdown', () => {
    expect(wordsAt('06:45', [tripAt('07:00')])).toEqual([
      'Due 07:10',
      'Timetable',
      'Live times show once the trip starts.',
    ]);
  });

  test('a trip that nobody started is overdue', () => {
    expect(wordsAt('07:06', [tripAt('07:00')])).toEqual([
      'Not started yet, was due 07:00',
      'Live times show once the trip starts.',
    ]);
  });

  test('a bus that waits at the first stop leaves at its time', () => {
    expect(wordsAt('06:45', [bus({ atStop: A, seen: '06:45' })], { stop: B })).toEqual([
      'Leaves 07:00',
      'Waiting at the first stop',
      'Arrives about 07:05',
      'Live · updated just now',
    ]);
  });
});

describe('while it runs', () => {
  test('a live bus gives minutes, lateness, the clock time and its age', () => {
    expect(wordsAt('07:25:12', [bus({ atStop: B, seen: '07:25', late: 20 })])).toEqual([
      '5 min',
      '20 min late',
      'Arrives 07:30 · 1 stop away',
      'Live · updated 12 s ago',
    ]);
  });

  test.each([
    [1, 'On time'],
    [2, '2 min late'],
    [-3, '3 min early'],
  ])('a delay of %i min is "%s"', (late, words) => {
    expect(wordsAt('07:03', [bus({ past: A, seen: '07:03', late })])).toContain(words);
  });

  test('the countdown alone never says that the bus has come', () => {
    expect(wordsAt('07:11', [bus({ past: B, seen: '07:09:30' })])).toContain('1 min');
  });

  test('a bus at the stop is there now', () => {
    expect(wordsAt('07:10', [bus({ atStop: C, seen: '07:10' })])).toContain(
      'The bus is at your stop'
    );
  });

  test('an old position is stale, gives its age and has no countdown', () => {
    expect(wordsAt('07:08', [bus({ past: A, seen: '07:02' })])).toEqual([
      'Position stale',
      'It was last expected at 07:10.',
      'Last updated 6 min ago',
    ]);
  });

  test.each([
    ['07:04:00', '6 min'],
    ['07:04:01', 'Position stale'],
  ])('at %s a fix of 07:02 reads "%s"', (time, words) => {
    expect(wordsAt(time, [bus({ past: A, seen: '07:02' })])).toContain(words);
  });

  test('a bus that fell silent at the stop is not said to be there still', () => {
    expect(wordsAt('07:15', [bus({ atStop: C, seen: '07:10' })])).toContain(
      'It was last seen at this stop.'
    );
  });

  test('a trip that shares no position falls back on the timetable', () => {
    expect(wordsAt('07:03', [tripAt('07:00', { status: 'running' })])).toEqual([
      'Live position unavailable',
      'The trip has started. By the timetable it arrives at 07:10.',
    ]);
  });

  test('a bus past the stop gives the drop-off time and the next bus', () => {
    expect(wordsAt('07:11', [bus({ past: C, seen: '07:11' }), tripAt('08:00')])).toEqual([
      'The bus is past your stop',
      'Reaches Delta Gate at 07:15',
      'Next bus: 08:10',
      'Live · updated just now',
    ]);
  });

  test('Arabic puts the dual in the right case after a preposition', async () => {
    await i18n.changeLanguage('ar');

    expect(wordsAt('07:10', [bus({ past: A, seen: '07:08', late: 2 })])).toEqual([
      'دقيقتان',
      'متأخرة دقيقتين',
      'تصل 07:12 · على بُعد محطتين',
      'مباشر · آخر تحديث منذ دقيقتين',
    ]);
  });
});

describe('when it is over', () => {
  test("the day's last trip has ended", () => {
    const nextTrip = tripAt('07:00', { date: '2027-02-08' });

    expect(wordsAt('07:30', [tripAt('07:00', { status: 'ended' })], { nextTrip })).toEqual([
      'The 07:00 trip has ended',
      'Next bus: tomorrow at 07:10',
    ]);
  });

  test('a cancelled trip gives its reason', () => {
    const cancelled = tripAt('07:00', { status: 'cancelled', cancelReason: 'Fog.' });

    expect(wordsAt('06:45', [cancelled, tripAt('08:00')])).toEqual([
      'The 07:00 trip is cancelled',
      'Fog.',
      'Next bus: 08:10',
    ]);
  });
});

describe('offline', () => {
  const offline = { isOffline: true, isCurrent: false, heardAt: at('06:30').getTime() };

  test('a trip is not called overdue, since it may have started', () => {
    const words = wordsAt('07:06', [tripAt('07:00')], offline);

    expect(words).toEqual(['Due 07:10', 'Timetable', 'Offline · updated 36 min ago']);
  });

  test("yesterday's saved line gives today's first trip, and not yesterday's bus", () => {
    const date = '2027-02-08';
    const saved = { ...offline, date, nextTrip: tripAt('06:50', { date }) };

    const words = wordsAt('06:45', [bus({ past: A, seen: '07:02' })], saved);

    expect(words).toEqual(['Due 07:00', 'Timetable', 'Offline · updated 1 day ago']);
  });
});
