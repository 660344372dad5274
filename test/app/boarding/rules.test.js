import { OMAR, passOf, riderNumber, rosterOf, SALMA } from './riders';
import { aRunningStaffTrip, aStaffTrip, aUser } from '../../../dev/fakeServer/records';
import { signPass } from '../../../domain/pass';
import { moveBy, WHOLE_PHOTO, zoomBy } from '../../../src/screens/supervisor/ReviewReceipt/zoom';
import { rosterRows } from '../../../src/screens/supervisor/Roster/rosterRows';
import { indexRoster, judgePass } from '../../../src/state/scanning/judgePass';
import {
  EMPTY_LOG,
  withoutOldBoardings,
  withResults,
  withScan,
} from '../../../src/state/scanning/scanLog';
import { tripsToKeep } from '../../../src/state/scanning/tripsToKeep';
import { at } from '../../support/clock';

const TRIP = aRunningStaffTrip({ date: '2027-02-07' });
const OMARS_SCAN = {
  id: 'a-scan',
  tripId: TRIP.id,
  subscriptionId: OMAR.subscriptionId,
  scannedAt: at('06:50').toISOString(),
};
const OMAR_WAITING = withScan(EMPTY_LOG, OMARS_SCAN);

const resultOf = (passToken, { trip = TRIP, log = EMPTY_LOG } = {}) =>
  judgePass(passToken, { trip, log, roster: indexRoster(rosterOf([OMAR])) }).result;

describe("the phone's verdict", () => {
  test("refuses a listed rider's pass that another key signed", () => {
    expect(resultOf(signPass(OMAR, '4d'.repeat(32)))).toBe('invalid');
  });

  test('boards a listed rider whose pass is from before a renewal', () => {
    expect(resultOf(passOf({ ...OMAR, endAt: '2027-02-01' }))).toBe('boarded');
  });

  test.each([
    ['2027-02-06', 'expired'],
    ['2027-02-07', 'wrong_line'],
  ])('on an unlisted pass that ends on %s is %s', (endAt, result) => {
    expect(resultOf(passOf({ ...SALMA, endAt }))).toBe(result);
  });

  test('checks the line before an earlier boarding', () => {
    const passForOtherLine = passOf(riderNumber(3, { userId: OMAR.userId }));

    expect(resultOf(passForOtherLine, { log: OMAR_WAITING })).toBe('wrong_line');
  });

  test('counts a boarding that still waits to sync', () => {
    expect(resultOf(passOf(OMAR), { log: OMAR_WAITING })).toBe('already_boarded');
  });

  test('does not count a boarding on another trip', () => {
    const trip = { ...TRIP, id: 'a-later-trip' };

    expect(resultOf(passOf(OMAR), { trip, log: OMAR_WAITING })).toBe('boarded');
  });
});

describe('the scan log', () => {
  test('notes a refusal once when its result comes twice', () => {
    const refusal = { id: OMARS_SCAN.id, result: 'expired', boardedAt: null };

    expect(withResults(OMAR_WAITING, [refusal, refusal]).refused).toHaveLength(1);
  });

  test('forgets who boarded after a day, but never a scan that waits', () => {
    const log = withoutOldBoardings(OMAR_WAITING, at('06:50', '2027-02-08').getTime());

    expect(log).toEqual({ waiting: [OMARS_SCAN], boarded: {}, refused: [] });
  });
});

describe('the rosters kept ready', () => {
  const own = aRunningStaffTrip({ id: 'own' });
  const colleagues = ['07:10', '07:20', '07:30', '07:40'].map((time) =>
    aRunningStaffTrip({ id: time, departsAt: at(time).toISOString(), sharedBy: { id: 'another' } })
  );
  const keptBy = (role, trips) => tripsToKeep(trips, aUser({ role })).map(({ id }) => id);

  test("are a supervisor's own and the three latest of their colleagues'", () => {
    expect(keptBy('supervisor', [...colleagues, own])).toEqual(['own', '07:40', '07:30', '07:20']);
  });

  test("are only an admin's own", () => {
    expect(keptBy('admin', [...colleagues, own])).toEqual(['own']);
  });

  test('leave out a trip that has not started', () => {
    expect(keptBy('supervisor', [aStaffTrip()])).toEqual([]);
  });
});

describe('a search of the roster', () => {
  test("keeps each stop's count of all its riders", () => {
    const [heading] = rosterRows([{ ...OMAR, boardedAt: OMARS_SCAN.scannedAt }, SALMA], 'salma');

    expect(heading.stop).toMatchObject({ boarded: 1, total: 2 });
  });

  test('drops the heading of a stop with no match', () => {
    expect(rosterRows([OMAR], 'salma')).toEqual([]);
  });
});

describe("a receipt photo's zoom", () => {
  const frame = { width: 300, height: 400 };
  const corner = { x: 0, y: 0 };

  test('holds what is between the fingers still', () => {
    expect(zoomBy(WHOLE_PHOTO, 2, corner, frame)).toEqual({ scale: 2, x: 150, y: 200 });
  });

  test.each([
    [0.1, 1],
    [100, 6],
  ])('stops a pinch of %d at a scale of %d', (factor, scale) => {
    expect(zoomBy(WHOLE_PHOTO, factor, corner, frame).scale).toBe(scale);
  });

  test("stops a drag at the photo's edge", () => {
    const view = moveBy({ scale: 2, x: 0, y: 0 }, { x: 999, y: -999 }, frame);

    expect(view).toEqual({ scale: 2, x: 150, y: -200 });
  });
});
