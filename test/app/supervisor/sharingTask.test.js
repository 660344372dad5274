import { createFakeServer, refusal } from '../../../dev/fakeServer/createFakeServer';
import { HOUR, MINUTE, SECOND } from '../../../domain/time';
import { at } from '../../support/clock';
import { createFakeLocation } from '../support/phone/location';
import { createFakeSecureStore } from '../support/phone/stores';
import { createFakeSystem } from '../support/phone/system';

const POSITION = 'PUT /trips/:id/position';
const TRIP = {
  tripId: 'a-trip',
  token: 'a-token',
  endsBy: at('10:00').toISOString(),
  clockOffset: 0,
};

/** The task alone, with no app, sharing since 07:00 a trip that ends itself at 10:00. */
const sharingPhone = async ({ clockAhead = 0 } = {}) => {
  const setTime = (time) => jest.setSystemTime(at(time).getTime() + clockAhead);
  jest.useFakeTimers();
  setTime('07:00');
  const server = createFakeServer();
  server.setTime(at('07:00'));
  const secureStore = createFakeSecureStore();
  const location = createFakeLocation({
    secureStore,
    server: server.link,
    system: createFakeSystem(),
  });

  await location.sharing.begin(async () => ({ ...TRIP, clockOffset: -clockAhead }));
  await location.sharing.resume();
  const positions = () => server.requestsTo(POSITION).map(({ body }) => body);
  return { location, server, secureStore, positions, setTime };
};

const reportEvery = async (location, interval, count) => {
  for (let reported = 0; reported < count; reported += 1) {
    await location.report({});
    jest.advanceTimersByTime(interval);
  }
};

describe('Sending', () => {
  test('sends only the newest fix of a batch', async () => {
    const { location, positions } = await sharingPhone();

    await location.report({ lat: 30.02 }, { lat: 30.01, timestamp: Date.now() - SECOND });

    expect(positions()).toMatchObject([{ lat: 30.02 }]);
  });

  test('gives a fix taken at 07:02 and sent at 07:08 its age', async () => {
    const { location, positions, setTime } = await sharingPhone();
    setTime('07:08');

    await location.report({ timestamp: at('07:02').getTime() });

    expect(positions()).toMatchObject([{ ageMs: 6 * MINUTE }]);
  });

  test.each([
    ['fast', "phone's", HOUR, '07:59:58'],
    ['fast', "satellites'", HOUR, '06:59:58'],
    ['slow', "phone's", -HOUR, '05:59:58'],
    ['slow', "satellites'", -HOUR, '06:59:58'],
  ])('an hour %s, knows the age of a fix in the %s time', async (way, whose, clockAhead, time) => {
    const { location, positions } = await sharingPhone({ clockAhead });

    await location.report({ timestamp: at(time).getTime() });

    expect(positions()).toMatchObject([{ ageMs: 2 * SECOND }]);
  });

  test('thins a fix a second down to about four a minute', async () => {
    const { location, positions } = await sharingPhone();

    await reportEvery(location, SECOND, 55);

    expect(positions()).toHaveLength(4);
  });

  test('skips no fix for coming a little early', async () => {
    const { location, positions } = await sharingPhone();

    await reportEvery(location, 14 * SECOND, 4);

    expect(positions()).toHaveLength(4);
  });

  test('carries on when the clock is set back', async () => {
    const { location, positions, setTime } = await sharingPhone();
    await location.report({});

    setTime('06:00');
    await location.report({});

    expect(positions()).toHaveLength(2);
  });

  test("gives up on a hanging call within Android's 15 seconds", async () => {
    const { location, server } = await sharingPhone();
    server.hang(POSITION);
    const finish = jest.fn();

    location.report({}).then(finish);
    await jest.advanceTimersByTimeAsync(12 * SECOND);

    expect(finish).toHaveBeenCalled();
  });

  test('shares from memory when the token could not be stored', async () => {
    const { location, server, secureStore } = await sharingPhone();
    secureStore.set = () => Promise.reject(new Error('The disk is full'));

    const beginning = location.sharing.begin(async () => ({ ...TRIP, token: 'unsaved' }));
    await expect(beginning).rejects.toMatchObject({ code: 'not_saved' });
    await location.report({});

    expect(server.requestsTo(POSITION)).toMatchObject([{ token: 'unsaved' }]);
  });
});

describe('Stopping', () => {
  test.each([
    [409, 'trip_over'],
    [409, 'sharing_taken_over'],
    [403, 'forbidden'],
    [401, 'signed_out'],
  ])('stops and forgets its token on %i %s', async (status, code) => {
    const { location, server, secureStore } = await sharingPhone();
    server.refuse(POSITION, status, code);

    await location.report({});

    expect(location.isUpdating).toBe(false);
    expect(secureStore.values.size).toBe(0);
  });

  test.each([
    [429, 'too_many_requests'],
    [503, 'unavailable'],
  ])('carries on after %i %s', async (status, code) => {
    const { location, server } = await sharingPhone();
    server.refuse(POSITION, status, code);

    await location.report({});

    expect(location.isUpdating).toBe(true);
  });

  test.each([-HOUR, 0, HOUR])(
    "with no signal and a clock %i ms out, stops at the trip's end and no sooner",
    async (clockAhead) => {
      const { location, server, setTime } = await sharingPhone({ clockAhead });
      server.setReachable(false);

      setTime('09:59');
      await location.report({});
      expect(location.isUpdating).toBe(true);

      setTime('10:00');
      await location.report({});
      expect(location.isUpdating).toBe(false);
    }
  );

  test('rides out a tunnel on a trip that was put off while the phone was pocketed', async () => {
    const { location, server, setTime } = await sharingPhone();
    setTime('10:30');
    await location.report({});

    server.setReachable(false);
    setTime('10:35');
    await location.report({});

    expect(location.isUpdating).toBe(true);
  });

  test('lets no late refusal of the last trip stop the next', async () => {
    const { location, server } = await sharingPhone();
    server.answer(POSITION, async () => {
      await location.sharing.begin(async () => ({ ...TRIP, token: 'the-next-token' }));
      throw refusal(409, 'trip_over');
    });

    await location.report({});

    expect(location.isUpdating).toBe(true);
  });

  test('lets no late answer undo a stop', async () => {
    const { location, server } = await sharingPhone();
    server.answer(POSITION, () => location.sharing.stop());

    await location.report({});

    expect(await location.sharing.read()).toBeNull();
  });
});
