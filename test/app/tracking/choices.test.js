import { A, B, bus, C, D, outlookAt } from './support/trips';
import { aLine, aSubscription, STOPS } from '../../../dev/fakeServer/records';
import { byRelevance, ownSubscriptions, stopToShow } from '../../../src/state/tracking/choices';
import { frameFor } from '../../../src/state/tracking/mapContents';

describe('the stop to show', () => {
  test.each([
    ['to_site', D],
    ['from_site', A],
  ])("is the organization's end of a %s line", (direction, stop) => {
    expect(stopToShow({ direction }, STOPS, [])).toBe(stop);
  });

  test('passes over a wanted stop that the line no longer has', () => {
    expect(stopToShow(aLine(), STOPS, ['deleted', B.id])).toBe(B);
  });
});

describe('the line to show', () => {
  test('is own, then favourite, then running nearby, then nearby', () => {
    const lines = [
      aLine({ id: 'far', governorateId: 'Aswan', running: true }),
      aLine({ id: 'near' }),
      aLine({ id: 'running', running: true }),
      aLine({ id: 'favourite' }),
      aLine({ id: 'own' }),
    ];
    const { governorateId } = aLine();

    const sorted = byRelevance(lines, {
      ownLineIds: ['own'],
      favouriteLineIds: ['favourite'],
      governorateId,
    });

    expect(sorted.map(({ id }) => id)).toEqual(['own', 'favourite', 'running', 'near', 'far']);
  });

  test.each(['expired', 'cancelled'])(
    "is not the rider's own once the subscription is %s",
    (status) => {
      expect(ownSubscriptions([aSubscription({ status })])).toEqual([]);
    }
  );
});

describe('the frame of the map', () => {
  const isIn = (frame) => (place) =>
    Math.abs(place.lat - frame.lat) < frame.latSpan / 2 &&
    Math.abs(place.lng - frame.lng) < frame.lngSpan / 2;

  test('holds the bus and the stop, and not the rest of the line', () => {
    const frame = frameFor(outlookAt('07:05', [bus({ atStop: B, seen: '07:05' })]), C, STOPS);

    expect(STOPS.filter(isIn(frame))).toEqual([B, C]);
  });

  test('holds the rest of a loop that the bus has still to drive', () => {
    const backAtA = { ...D, lat: A.lat };
    const loop = [A, B, C, backAtA];
    const outlook = outlookAt('07:00', [bus({ atStop: A, seen: '07:00' })], { stop: backAtA });

    expect(loop.filter(isIn(frameFor(outlook, backAtA, loop)))).toEqual(loop);
  });

  test('holds the way to the stop when there is no bus', () => {
    const frame = frameFor(outlookAt('06:45', []), C, STOPS);

    expect(STOPS.filter(isIn(frame))).toEqual([A, B, C]);
  });

  test('holds the whole line from its first stop when there is no bus', () => {
    const frame = frameFor(outlookAt('06:45', []), A, STOPS);

    expect(STOPS.filter(isIn(frame))).toEqual(STOPS);
  });

  test('keeps some streets around a bus that is at the stop', () => {
    const frame = frameFor(outlookAt('07:10', [bus({ atStop: C, seen: '07:10' })]), C, STOPS);

    expect(frame.latSpan).toBeGreaterThan(0.005);
  });
});
