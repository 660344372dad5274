import * as fc from 'fast-check';

import { asText, awkwardText, wildValue } from './wildValues.js';
import { DAY, SECOND } from '../../../domain/time.js';
import { routes } from '../../../server/routes.js';
import { socketEvents } from '../../../server/sockets/socketEvents.js';
import { clock } from '../../support/clock.js';
import { pathsIn, withField } from '../../support/everyRoute/fields.js';
import { ROUTES, send, validRequest } from '../../support/everyRoute/requests.js';
import { newScene } from '../../support/everyRoute/scene.js';
import { server, setUpServer } from '../../support/server.js';
import { connect, connectWith } from '../../support/sockets.js';
import { blankPhoto, scanPass } from '../../support/subscriptions.js';
import { attemptFix, endTrip, runningTrip } from '../../support/trips.js';

setUpServer();

// For a longer search: RUNS=500 npx jest --testTimeout 600000 anyInput
const RUNS = Number(process.env.RUNS ?? 20);
const BRIEFLY = { numRuns: RUNS / 10 };
fc.configureGlobal({ seed: 7, numRuns: RUNS });

const EVENTS = Object.keys(socketEvents);
const ROUTES_WITH_INPUT = routes
  .filter(({ route, query, body }) => route.includes(':') || query || body)
  .map(({ route }) => route);

let scene;

beforeAll(async () => {
  scene = await newScene();
});

// One test's wrong passwords would lock the scene's rider out of the next.
afterEach(() => server.pool.query('DELETE FROM rate_limits'));

/** `changesTo(request)` is an arbitrary `[path, value]`. A request that went through is made anew. */
const expectNoServerError = async (route, changesTo, options) => {
  let request = await validRequest(route, scene);
  const isAnswered = async ([path, value]) => {
    const { status } = await send(withField(request, path, value));
    expect(status).toBeLessThan(500);
    if (status < 400) request = await validRequest(route, scene);
  };
  const seed = ROUTES.indexOf(route);
  await fc.assert(fc.asyncProperty(changesTo(request), isAnswered), { seed, ...options });
};

describe('a route', () => {
  const wildBody = ({ body }) => {
    const key = fc.oneof(awkwardText, ...Object.keys({ ...body }).map(fc.constant));
    const record = fc.dictionary(key, wildValue);
    return fc.tuple(fc.constant(['body']), fc.oneof(record, fc.array(record)));
  };

  const oneWildField = ({ params = {}, query = {}, body = {}, toForm }) => {
    const paths = pathsIn({ params, query, body }).filter((path) => path.length > 1);
    const isJson = ([part]) => part === 'body' && !toForm;
    return fc
      .tuple(fc.constantFrom(...paths), wildValue)
      .map(([path, value]) => [path, isJson(path) ? value : asText(value)]);
  };

  test.each(ROUTES)('%s takes or refuses any body', (route) =>
    expectNoServerError(route, wildBody, BRIEFLY)
  );

  test.each(ROUTES_WITH_INPUT)(
    '%s takes or refuses a valid request with any one field changed',
    (route) => expectNoServerError(route, oneWildField)
  );
});

describe('a socket', () => {
  const junk = fc.oneof(wildValue, fc.uint8Array());

  test('is refused any junk as a token', async () => {
    const isRefused = (token) =>
      expect(connectWith(token)).rejects.toMatchObject({ data: { code: 'signed_out' } });

    await fc.assert(fc.asyncProperty(wildValue, isRefused));
  });

  test.each(EVENTS)('gets no server error for any junk sent with %s', async (event) => {
    const socket = await connect(scene.rider);
    const isAnswered = async (details) => {
      const reply = await socket.emitWithAck(event, ...details);
      expect([undefined, 'invalid_input', 'not_found']).toContain(reply?.code);
    };

    await fc.assert(fc.asyncProperty(fc.array(junk, { maxLength: 3 }), isAnswered));
  });

  test.each([...EVENTS, 'error', 'trip:changed'])(
    'is still answered after junk sent with %s and no acknowledgement',
    async (event) => {
      const socket = await connect(scene.rider);

      for (const value of fc.sample(junk)) socket.emit(event, value);

      expect(await socket.emitWithAck('line:watch', scene.line.id)).toHaveProperty('trips');
    }
  );
});

test('takes or refuses a photo with any one byte changed', async () => {
  const photo = await blankPhoto().jpeg().toBuffer();
  const damagedPhoto = fc
    .tuple(fc.nat(photo.length - 1), fc.nat(255))
    .map(([index, byte]) => [['body', 'image'], Buffer.from(photo.with(index, byte))]);

  await expectNoServerError('POST /subscriptions/:id/receipt', () => damagedPhoto);
});

test('calls a pass with any one character changed invalid', async () => {
  const { passToken } = scene.rider;
  const damagedPass = fc
    .tuple(fc.nat(passToken.length - 1), fc.constantFrom(...'0Z:a \0ب'))
    .map(([index, character]) => [...passToken].with(index, character).join(''))
    .filter((token) => token !== passToken);
  const isInvalid = async (token) => {
    expect((await scanPass(scene.trip, token)).result).toBe('invalid');
  };

  await fc.assert(fc.asyncProperty(damagedPass, isInvalid));
});

test('takes any position on earth, and can still end the trip', async () => {
  const trip = await runningTrip();
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const anyFix = fc.record({
    lat: between(-90, 90),
    lng: between(-180, 180),
    ageMs: between(0, DAY),
    heading: between(-1, 360),
  });
  const isTaken = async (fix) => {
    // A jump is believed once it is repeated.
    for (let count = 0; count < 3; count++) {
      clock.advance(15 * SECOND);
      expect((await attemptFix(trip, fix)).status).toBe(204);
    }
  };

  // Many more would outlast the trip.
  await fc.assert(fc.asyncProperty(anyFix, isTaken), { numRuns: 50 });

  expect((await endTrip(trip)).status).toBe('ended');
});
