import { ensureLine } from '../../dev/replay/ensureLine.js';
import { replayRun } from '../../dev/replay/replayRun.js';
import { clock } from '../support/clock.js';
import { newOrganization } from '../support/people.js';
import { server, setUpServer } from '../support/server.js';

setUpServer();

const TRACED_LINE = {
  name: 'Campus shuttle',
  stops: [
    { name: 'Gate', lat: 30, lng: 31, scheduledOffsetMin: 0 },
    { name: 'Library', lat: 30.01, lng: 31, scheduledOffsetMin: 3 },
  ],
};

const newAdmin = async () => {
  const { admin } = await newOrganization();
  const governorates = await admin.call('GET /governorates');
  return { ...admin, governorateId: governorates.items[0].id };
};

const tripsOf = async (admin, line) => (await admin.call(`GET /lines/${line.id}/live`)).trips;

/** Gives the latitude that riders saw as each fix came due. */
const replay = async (admin, line, fixes) => {
  const latitudes = [];
  const sleep = async (milliseconds) => {
    const [trip] = await tripsOf(admin, line);
    latitudes.push(trip.busLat);
    clock.advance(milliseconds);
  };
  await replayRun({ admin, line, fixes }, { apiUrl: server.url, clock, sleep });
  return latitudes;
};

test("creates a trace's line only once", async () => {
  const admin = await newAdmin();

  await ensureLine(admin, TRACED_LINE);
  await ensureLine(admin, TRACED_LINE);

  const { items } = await admin.call('GET /lines');
  expect(items).toMatchObject([{ name: 'Campus shuttle', stopCount: 2 }]);
});

test('shows riders a recorded fix every 15 seconds', async () => {
  const admin = await newAdmin();
  const line = await ensureLine(admin, TRACED_LINE);

  const latitudes = await replay(admin, line, [
    [0, 30, 31],
    [5, 30.0003, 31],
    [15, 30.001, 31],
    [30, 30.002, 31],
  ]);

  expect(latitudes).toEqual([null, 30, 30.001]);
});

test('runs and ends a trip for each of two replays in one minute', async () => {
  const admin = await newAdmin();
  const line = await ensureLine(admin, TRACED_LINE);

  await replay(admin, line, [[0, 30, 31]]);
  await replay(admin, line, [[0, 30, 31]]);

  const { items } = await admin.call('GET /trips/today');
  expect(items).toMatchObject([{ status: 'ended' }, { status: 'ended' }]);
});
