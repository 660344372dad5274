import { EVENT_RULES, PUBLIC_ROUTES, ROUTE_RULES } from './accessRules.js';
import * as field from '../../../domain/schemas/fields.js';
import { routes } from '../../../server/routes.js';
import { socketEvents } from '../../../server/sockets/socketEvents.js';
import { fieldAt, pathsIn, withField } from '../../support/everyRoute/fields.js';
import { ROUTES, send, validRequest } from '../../support/everyRoute/requests.js';
import { newScene } from '../../support/everyRoute/scene.js';
import { STOPS } from '../../support/lines.js';
import { callerWith, setUpServer } from '../../support/server.js';
import { connectWith } from '../../support/sockets.js';
import { subscribedRider } from '../../support/subscriptions.js';
import { runningTrip } from '../../support/trips.js';

setUpServer();

const GUARDED_ROUTES = ROUTES.filter((route) => !PUBLIC_ROUTES.includes(route));

let scene;
let outside;
let tokens;

// "Other" is another rider or line of the same organization. "Outside" is another organization.
beforeAll(async () => {
  scene = await newScene();
  outside = await newScene();
  const otherRider = await subscribedRider({ line: scene.line });
  const otherTrip = await runningTrip({ line: await scene.spareLine(STOPS) });
  tokens = {
    visitor: null,
    inboxToken: (await scene.admin.call('POST /inbox/token')).inboxToken,
    sharingToken: scene.trip.sharingToken,
    supervisor: await scene.supervisor.accessToken(),
    admin: await scene.admin.accessToken(),
    otherRider: await otherRider.accessToken(),
    otherSupervisor: await otherTrip.supervisor.accessToken(),
    otherSharingToken: otherTrip.sharingToken,
    outsideAdmin: await outside.admin.accessToken(),
    outsideSharingToken: outside.trip.sharingToken,
  };
});

const sentBy = (who, request) => ({ ...request, by: callerWith(tokens[who]) });

const outcomeOf = async (request) => {
  const { status, body } = await send(request);
  if (status >= 400) return body.code;
  // A batch of scans is refused scan by scan.
  return body.results?.[0].result === 'invalid' ? 'invalid' : 'accepted';
};

const outcomeOfEvent = async (event, token) => {
  try {
    const socket = await connectWith(token);
    const reply = await socket.emitWithAck(event, scene.line.id);
    return reply?.code ?? 'accepted';
  } catch (error) {
    return error.data.code;
  }
};

const outcomesUnder = async (rule, attemptAs) => {
  const outcomes = {};
  for (const who of Object.keys(rule)) outcomes[who] = await attemptAs(who);
  return outcomes;
};

test('has a rule for each route and socket event of the server', () => {
  expect([...PUBLIC_ROUTES, ...Object.keys(ROUTE_RULES)].sort()).toEqual(ROUTES.toSorted());
  expect(Object.keys(EVENT_RULES)).toEqual(Object.keys(socketEvents));
});

test.each(GUARDED_ROUTES)('%s refuses a valid request from the wrong caller', async (route) => {
  const request = await validRequest(route, scene);

  const outcomes = await outcomesUnder(ROUTE_RULES[route], (who) =>
    outcomeOf(sentBy(who, request))
  );

  expect(outcomes).toEqual(ROUTE_RULES[route]);
  expect(await outcomeOf(request)).toBe('accepted');
});

test.each(Object.keys(socketEvents))('%s is refused from the wrong caller', async (event) => {
  const outcomes = await outcomesUnder(EVENT_RULES[event], (who) =>
    outcomeOfEvent(event, tokens[who])
  );

  expect(outcomes).toEqual(EVENT_RULES[event]);
  expect(await outcomeOfEvent(event, tokens.otherRider)).toBe('accepted');
});

describe('a list that names no record', () => {
  const LISTS = GUARDED_ROUTES.filter(
    (route) => /^GET [^:]+$/.test(route) && route !== 'GET /account'
  );
  const STAFF_LISTS = ['GET /lines/supervised', 'GET /receipts', 'GET /trips/today'];

  const idsIn = async (request) => (await send(request)).body.items.map((item) => item.id);

  test.each(LISTS)('%s holds nothing of another organization', async (route) => {
    const [outsideId] = await idsIn(await validRequest(route, outside));

    const ids = await idsIn(await validRequest(route, scene));

    expect(outsideId).toBeDefined();
    expect(ids).not.toContain(outsideId);
  });

  test.each(STAFF_LISTS)("%s holds nothing of another supervisor's line", async (route) => {
    const request = await validRequest(route, scene);
    const [id] = await idsIn(request);

    const otherIds = await idsIn(sentBy('otherSupervisor', request));

    expect(id).toBeDefined();
    expect(otherIds).not.toContain(id);
  });
});

describe("another organization's id", () => {
  /** Each id in the body of a request that the other organization has made. */
  const outsideIdsFor = async (route) => {
    const request = await validRequest(route, outside);
    await send(request);
    return pathsIn({ body: request.body })
      .map((path) => ({ path, id: fieldAt(request, path) }))
      .filter(({ id }) => field.id.safeParse(id).success && id !== scene.line.governorateId);
  };

  test('is refused in every field of every body', async () => {
    const takingABody = routes.filter(({ route, body }) => body && GUARDED_ROUTES.includes(route));
    const tries = [];

    for (const { route } of takingABody) {
      for (const { path, id } of await outsideIdsFor(route)) {
        const request = withField(await validRequest(route, scene), path, id);
        tries.push(`${route} ${path.join('.')}: ${await outcomeOf(request)}`);
      }
    }

    expect(tries).toContain('POST /subscriptions body.planId: not_found');
    expect(tries.filter((line) => !/: (not_found|invalid|invalid_input)$/.test(line))).toEqual([]);
  });

  test('takes no supervisor off their own line', async () => {
    const { admin, line } = scene;

    await admin.call(`DELETE /admin/lines/${line.id}/supervisors/${outside.supervisor.id}`);

    expect((await outside.supervisor.call('GET /lines/supervised')).items).toHaveLength(1);
  });
});
