import { checkScan, checkUnlistedPass } from '../../domain/checkScan.js';

const trip = { lineId: 'L', date: '2027-02-07' };
const subscription = {
  lineId: 'L',
  status: 'active',
  periods: [
    { startAt: '2026-11-01', endAt: '2026-12-01' },
    { startAt: '2027-02-01', endAt: '2027-03-03' },
  ],
};
const earlierBoarding = { scannedAt: '2027-02-07T05:01:00.000Z' };

test.each([
  ['the first day of a period', '2027-02-01', 'boarded'],
  ['the last day of a period', '2027-03-03', 'boarded'],
  ['a day of an earlier period', '2026-11-15', 'boarded'],
  ['a day between two periods', '2027-01-15', 'expired'],
  ['the day after the last period', '2027-03-04', 'expired'],
])('judges a trip on %s (%s) as %s', (_, date, result) => {
  expect(checkScan({ subscription, trip: { ...trip, date } })).toEqual({ result });
});

test('refuses a cancelled subscription', () => {
  const cancelled = { ...subscription, status: 'cancelled' };

  expect(checkScan({ subscription: cancelled, trip })).toEqual({ result: 'expired' });
});

test('checks the dates before the line', () => {
  const laterOnAnotherLine = { lineId: 'M', date: '2027-04-01' };

  expect(checkScan({ subscription, trip: laterOnAnotherLine })).toEqual({ result: 'expired' });
});

test('checks the line before an earlier boarding', () => {
  const scan = checkScan({ subscription, trip: { ...trip, lineId: 'M' }, earlierBoarding });

  expect(scan).toEqual({ result: 'wrong_line' });
});

test('tells when a repeated pass boarded', () => {
  const scan = checkScan({ subscription, trip, earlierBoarding });

  expect(scan).toEqual({ result: 'already_boarded', boardedAt: earlierBoarding.scannedAt });
});

test.each([
  ['2027-02-06', 'expired'],
  ['2027-02-07', 'wrong_line'],
])('judges an unlisted pass that ends on %s as %s', (endAt, result) => {
  expect(checkUnlistedPass({ pass: { endAt }, trip })).toEqual({ result });
});
