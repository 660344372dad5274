import { forecast } from './forecast.js';
import { A, at, B, C, D, drive, east, fixAt, LINE_L, north, south } from '../progress/lineL.js';

describe('a line with no history', () => {
  test('has no estimates without a position', () => {
    expect(forecast([], { now: at('07:06') })).toEqual([null, null, null, null]);
  });

  test('has no estimates after the last stop', () => {
    expect(forecast(drive({ '07:00': A, '07:15': D }))).toEqual([null, null, null, null]);
  });

  test('carries the delay down the timetable', () => {
    expect(forecast([fixAt(B, '07:25')])).toEqual([null, null, '07:30', '07:35']);
  });

  test('slips with the clock while the bus stands between stops', () => {
    const jam = north(B, 445);
    const untilTheJam = { '07:00': A, '07:05': B, '07:07': jam };

    const before = forecast(drive(untilTheJam));
    const after = forecast(drive({ ...untilTheJam, '07:17': jam }));

    expect(before).toEqual([null, null, '07:10', '07:15']);
    expect(after).toEqual([null, null, '07:20', '07:25']);
  });

  test('expects nothing in the past when the fixes have stopped', () => {
    const times = forecast([fixAt(B, '07:05')], { now: at('07:12') });

    expect(times).toEqual([null, null, '07:12', '07:15']);
  });
});

describe('before departure', () => {
  test('a bus waiting at the first stop leaves on time', () => {
    expect(forecast([fixAt(A, '06:45')])).toEqual([null, '07:05', '07:10', '07:15']);
  });

  test('a bus that goes off to park still leaves on time', () => {
    const times = forecast(drive({ '06:45': A, '06:47': east(A, 400) }));

    expect(times).toEqual([null, '07:05', '07:10', '07:15']);
  });

  test('a bus on its way from the depot leaves on time', () => {
    expect(forecast([fixAt(C, '06:45')])).toEqual(['07:00', '07:05', '07:10', '07:15']);
  });

  test('a bus too far away to leave on time is late at every stop', () => {
    const times = forecast([fixAt(south(A, 9000), '06:58')]);

    expect(times).toEqual(['07:08', '07:13', '07:18', '07:23']);
  });

  test('a new departure time moves every stop', () => {
    const route = { ...LINE_L, departsAt: at('07:30') };

    expect(forecast([fixAt(A, '06:55')], { route })).toEqual([null, '07:35', '07:40', '07:45']);
  });

  test('a bus that has really left early is expected early', () => {
    const times = forecast(drive({ '06:50': A, '06:52': north(A, 445) }));

    expect(times).toEqual([null, '06:55', '07:00', '07:05']);
  });
});
