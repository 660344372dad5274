import { addDaysTo, MINUTE } from '../../../domain/time.js';
import { estimateArrivals } from '../../../server/tracking/arrivals/estimateArrivals.js';
import { learnRoad } from '../../../server/tracking/arrivals/learnRoad.js';
import { summariseTrip } from '../../../server/tracking/arrivals/summariseTrip.js';
import { applyFix, NO_PROGRESS } from '../../../server/tracking/progress/applyFix.js';
import { placePartWay } from '../../../server/tracking/progress/geometry.js';
import { at, clock, TODAY } from '../../support/clock.js';
import { newLine, STOPS } from '../../support/lines.js';
import { restartServer, server, setUpServer } from '../../support/server.js';
import { endTrip, liveTrip, newTrip, runningTrip, sendFix } from '../../support/trips.js';

setUpServer();

afterEach(() => jest.restoreAllMocks());

/** A steady drive from A to D, with a fix each minute. The timetable allows it 15 minutes. */
const runOf = (date, minutes, departAt = '07:00') => {
  const departsAt = at(departAt, date).getTime();
  const fixes = Array.from({ length: minutes + 1 }, (_, minute) => ({
    ...placePartWay(STOPS[0], STOPS[3], minute / minutes),
    at: departsAt + minute * MINUTE,
  }));
  return { date, route: { departsAt, stops: STOPS }, fixes };
};

const EARLIER_RUNS = [24, 27, 21, 24].map((minutes, day) =>
  runOf(addDaysTo(TODAY, day - 4), minutes)
);
const { route, fixes } = runOf(TODAY, 24);

const startOn = (line, date) => {
  clock.set(at('06:55', date));
  return runningTrip({ line, date, supervisor: line.organization.admin });
};

const replay = async (trip, someFixes) => {
  for (const fix of someFixes) {
    clock.set(new Date(fix.at));
    await sendFix(trip, fix);
  }
};

const tripWithHistory = async () => {
  const line = await newLine();
  for (const run of EARLIER_RUNS) {
    const earlier = await startOn(line, run.date);
    await replay(earlier, run.fixes);
    await endTrip(earlier);
  }
  return startOn(line, TODAY);
};

/** Gives the line a run's history without driving it through the API. */
const rememberRun = async (line, { date, departAt, minutes }) => {
  const trip = await newTrip({ line, date, departAt });
  const run = runOf(date, minutes, departAt);
  await server.pool.query(
    'INSERT INTO trip_summaries (trip_id, line_id, ended_at, summary) VALUES ($1, $2, $3, $4)',
    [trip.id, line.id, new Date(run.fixes.at(-1).at), summariseTrip(run.route, run.fixes)]
  );
};

const estimatesOf = async (trip) =>
  (await liveTrip(trip)).stops.map(({ expectedAt }) => expectedAt && Date.parse(expectedAt));

const estimatesByTheFunctions = () => {
  const summaries = EARLIER_RUNS.map((run) => summariseTrip(run.route, run.fixes));
  const road = learnRoad(route, summaries.toReversed());
  let progress = NO_PROGRESS;
  return fixes.map((fix) => {
    progress = applyFix(progress, fix, route);
    return estimateArrivals({ route, progress, road, now: fix.at });
  });
};

test('gives a trip replayed through the API the estimates that the functions give', async () => {
  const trip = await tripWithHistory();

  const estimates = [];
  for (const fix of fixes) {
    await replay(trip, [fix]);
    estimates.push(await estimatesOf(trip));
  }

  expect(estimates).toEqual(estimatesByTheFunctions());
});

test('expects a line that always runs slow to run slow, also after a restart', async () => {
  const trip = await tripWithHistory();
  await replay(trip, fixes.slice(0, 1));

  await restartServer();

  expect((await estimatesOf(trip)).at(-1)).toBeGreaterThan(at('07:20').getTime());
});

test('still expects the 07:00 rush at 07:00 once summer time begins', async () => {
  const line = await newLine();
  for (let day = 18; day <= 29; day++) {
    await rememberRun(line, { date: `2027-04-${day}`, departAt: '06:00', minutes: 12 });
    await rememberRun(line, { date: `2027-04-${day}`, departAt: '07:00', minutes: 24 });
  }
  clock.set(new Date('2027-05-02T07:00+03:00'));
  const trip = await runningTrip({ line, date: '2027-05-02' });

  await sendFix(trip, STOPS[0]);

  expect((await estimatesOf(trip)).at(-1) - clock.now()).toBeGreaterThan(20 * MINUTE);
});

test("reads a line's history once for a trip, not for each fix", async () => {
  const trip = await runningTrip();
  const query = jest.spyOn(server.pool, 'query');

  await replay(trip, fixes.slice(0, 5));

  const readings = query.mock.calls.filter(([statement]) => /trip_summaries/.test(statement));
  expect(readings).toHaveLength(1);
});
