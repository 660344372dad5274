import { A, at, B, C, D, drive, east, fixAt, LINE_L, north, progressAfter } from './lineL.js';
import { applyFix } from '../../../server/tracking/progress/applyFix.js';

const ALEXANDRIA = { lat: 31.2, lng: 29.92 };
const ASWAN = { lat: 24.09, lng: 32.9 };

describe('which fixes move the bus', () => {
  test('of a vague fix, a blank one and a good one, only the good one does', () => {
    const bad = [fixAt(C, '07:10', { accuracy: 2000 }), fixAt({ lat: 0, lng: 0 }, '07:11')];
    const good = fixAt(north(A, 200), '07:12');

    const afterBad = progressAfter([fixAt(A, '07:00'), ...bad]);
    const afterGood = applyFix(afterBad, good, LINE_L);

    expect(afterBad.position).toEqual(fixAt(A, '07:00'));
    expect(afterGood).toMatchObject({ position: good, reachedCount: 1 });
  });

  test('a blank first fix gives no position', () => {
    const progress = progressAfter([fixAt({ lat: 0, lng: 0 }, '07:00')]);

    expect(progress.position).toBeNull();
  });

  test('an older fix never replaces a newer', () => {
    const progress = progressAfter([fixAt(north(A, 100), '07:01'), fixAt(A, '07:00')]);

    expect(progress.position.at).toBe(at('07:01'));
  });

  test('a jump that no bus could drive is set aside', () => {
    const progress = progressAfter([fixAt(A, '07:00'), fixAt(C, '07:00:15')]);

    expect(progress).toMatchObject({ position: A, reachedCount: 1 });
  });

  test('wild fixes that disagree with each other are all set aside', () => {
    const wild = [fixAt(ASWAN, '07:01'), fixAt(ALEXANDRIA, '07:02'), fixAt(ASWAN, '07:03')];

    const progress = progressAfter([fixAt(A, '07:00'), ...wild]);

    expect(progress.position).toMatchObject(A);
  });

  test('one wild fix sent three times is still set aside', () => {
    const wild = fixAt(ASWAN, '07:01');

    const progress = progressAfter([fixAt(A, '07:00'), wild, wild, wild]);

    expect(progress.position).toMatchObject(A);
  });

  test('three fixes that agree overrule a wrong first fix', () => {
    const real = drive({ '07:00:15': A, '07:00:45': A });

    const progress = progressAfter([fixAt(ALEXANDRIA, '07:00'), ...real]);

    expect(progress.position).toMatchObject(A);
  });

  test('no stop is passed on the jump back from a wrong position', () => {
    const wrong = drive({ '07:00:15': north(D, 5000), '07:00:45': north(D, 5000) });
    const real = drive({ '07:01': north(A, 200), '07:01:30': north(A, 300) });

    const progress = progressAfter([fixAt(A, '07:00'), ...wrong, ...real]);

    expect(progress).toMatchObject({ position: north(A, 300), reachedCount: 1 });
  });

  test('a bus 1 km east of its stops is shown where it really is', () => {
    const progress = progressAfter(drive({ '07:00': east(A, 1000), '07:05': east(B, 1000) }));

    expect(progress.position).toMatchObject(east(B, 1000));
  });
});

describe('the heading', () => {
  test('is unknown before the bus has moved', () => {
    const progress = progressAfter([fixAt(A, '07:00')]);

    expect(progress.heading).toBeNull();
  });

  test("is the phone's while the bus moves", () => {
    const progress = progressAfter([fixAt(A, '07:00', { heading: 12, speed: 8 })]);

    expect(progress.heading).toBe(12);
  });

  test.each([undefined, null, -1, 0])(
    'comes from the movement if the phone gives %s',
    (heading) => {
      const progress = progressAfter([
        fixAt(A, '07:00'),
        fixAt(east(A, 100), '07:01', { heading }),
      ]);

      expect(progress.heading).toBe(90);
    }
  );

  test('is kept while the bus stands still', () => {
    const eastward = drive({ '07:00': A, '07:01': east(A, 300) });
    const standing = fixAt(east(A, 292), '07:02', { heading: 250, speed: 0 });

    const progress = progressAfter([...eastward, standing]);

    expect(progress.heading).toBe(90);
  });
});
