import { A, B, bus, tripAt } from './support/trips';
import { withAnswer, withPush } from '../../../src/state/tracking/mergeLive';
import { at } from '../../support/clock';

const answerAt = (time, trips) => ({ serverTime: at(time).toISOString(), trips, nextTrip: null });

const pushedAtB = withPush(answerAt('06:45', [tripAt('07:00')]), {
  serverTime: at('07:05').toISOString(),
  trip: bus({ atStop: B, seen: '07:05' }),
});

test('an older answer does not undo a push', () => {
  const line = withAnswer(pushedAtB, answerAt('07:04:59', [bus({ atStop: A, seen: '07:00' })]));

  expect(line.trips).toMatchObject([{ atStopId: B.id }]);
});

test('an older answer still brings the trips that were not pushed', () => {
  const line = withAnswer(pushedAtB, answerAt('07:04:59', [tripAt('07:00'), tripAt('08:00')]));

  expect(line.trips).toMatchObject([{ status: 'running' }, { departAt: '08:00' }]);
});

test('a newer answer replaces a push', () => {
  const line = withAnswer(pushedAtB, answerAt('07:20', [tripAt('07:00', { status: 'ended' })]));

  expect(line.trips).toMatchObject([{ status: 'ended' }]);
});

test('of two answers the newer stays, whichever comes last', () => {
  const newer = answerAt('07:01', []);

  expect(withAnswer(newer, answerAt('07:00', [tripAt('07:00')]))).toBe(newer);
});
