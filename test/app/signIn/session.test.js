import { unguardedValues } from './unguardedValues';
import { refusal } from '../../../dev/fakeServer/createFakeServer';
import { aUser, idNumber } from '../../../dev/fakeServer/records';
import { MINUTE, SECOND } from '../../../domain/time';
import { callApiAtom } from '../../../src/state/api';
import { createStoreFor } from '../../../src/state/device';
import { changeDraftAtom, draftsAtom } from '../../../src/state/drafts/drafts';
import { loadSavedValuesAtom } from '../../../src/state/saved';
import { isRefusedAtom } from '../../../src/state/session';
import { turnOnFingerprintAtom } from '../../../src/state/signIn/fingerprintSetting';
import { signInAtom } from '../../../src/state/signIn/password';
import { restoreSessionAtom } from '../../../src/state/signIn/restore';
import { checkSensorAtom } from '../../../src/state/signIn/sensor';
import { noticeAtom, signOutAtom } from '../../../src/state/signIn/signOut';
import { toastAtom } from '../../../src/state/toast';
import { userAtom } from '../../../src/state/user';
import { fakeWorld } from '../support/fakeWorld';

const LOGIN = { phone: '+201000000001', password: 'a long password' };

/** The app's state after a start, with no screens. */
const start = async (phone) => {
  const store = createStoreFor(phone);
  await store.set(loadSavedValuesAtom);
  await store.set(checkSensorAtom);
  await store.set(restoreSessionAtom);
  return store;
};

const startedWorld = async (options) => {
  const world = await fakeWorld(options);
  return { ...world, store: await start(world.phone) };
};

const readLines = (store) => store.set(callApiAtom, 'GET /lines').catch((error) => error.code);

const rotatedSession = ({ user }) => ({ accessToken: 'new', refreshToken: 'rotated', user });

const tokensSent = (server) =>
  server.requestsTo('POST /auth/refresh').map(({ body }) => body.refreshToken);

test('five calls that get a 401 together share one refresh', async () => {
  const { store, server } = await startedWorld({ signedIn: false });
  await store.set(signInAtom, LOGIN);
  server.answer('POST /auth/refresh', rotatedSession(server));
  server.answer('GET /lines', ({ token }) => {
    if (token !== 'new') throw refusal(401, 'signed_out');
    return 'lines';
  });

  const answers = await Promise.all(Array.from({ length: 5 }, () => readLines(store)));

  expect(answers).toEqual(Array(5).fill('lines'));
  expect(tokensSent(server)).toHaveLength(1);
});

test('retries a refresh whose reply was lost, five minutes later', async () => {
  const { store, server } = await startedWorld();
  server.hang('POST /auth/refresh');
  readLines(store);
  await jest.advanceTimersByTimeAsync(5 * MINUTE);
  server.answerAsUsual('POST /auth/refresh');

  expect(await readLines(store)).toHaveProperty('items');
  expect(tokensSent(server)).toEqual(['a-refresh-token', 'a-refresh-token']);
});

test('survives a lost reply just after fingerprint is turned on', async () => {
  const { store, server } = await startedWorld({ signedIn: false });
  await store.set(signInAtom, LOGIN);
  server.hang('POST /auth/refresh');
  await store.set(turnOnFingerprintAtom, LOGIN.password);
  await jest.advanceTimersByTimeAsync(MINUTE);
  server.answerAsUsual('POST /auth/refresh');

  await readLines(store);

  const { body } = server.requestsTo('POST /auth/refresh').at(-1);
  expect(body).toEqual({ fingerprintCredential: 'a-fingerprint-credential' });
});

test('does not take a server error for a refusal', async () => {
  const { store, server } = await startedWorld();
  server.refuse('POST /auth/refresh', 503, 'unavailable');

  await readLines(store);

  expect(store.get(isRefusedAtom)).toBe(false);
});

test('keeps a rotated token although the store is full', async () => {
  const { store, server, phone } = await startedWorld();
  server.answer('POST /auth/refresh', rotatedSession(server));
  phone.storage.capacity = 0;
  await readLines(store);

  await readLines(await start(phone));

  expect(tokensSent(server)).toEqual(['a-refresh-token', 'rotated']);
});

test('signs in although the store is full, and says that it is', async () => {
  const { store, phone } = await startedWorld({ signedIn: false });
  phone.storage.capacity = 0;

  await store.set(signInAtom, LOGIN);

  expect(store.get(userAtom).name).toBe('Mona Adel');
  expect(store.get(toastAtom)).toMatch(/could not save/);
});

test('signs out without waiting for the server', async () => {
  const { store, server, phone } = await startedWorld();
  server.hang('POST /auth/logout');

  await store.set(signOutAtom);

  expect(server.requestsTo('POST /auth/logout')).toHaveLength(1);
  expect(unguardedValues(phone)).not.toMatch(/refresh-token|Mona/);
});

test('a refresh that lands after sign-out signs nobody in', async () => {
  const { store, server, phone } = await startedWorld();
  server.delay('POST /auth/refresh', 5 * SECOND, rotatedSession(server));
  readLines(store);

  await store.set(signOutAtom);
  await jest.advanceTimersByTimeAsync(5 * SECOND);

  expect(store.get(userAtom)).toBeNull();
  expect(unguardedValues(phone)).not.toContain('rotated');
});

describe('A draft left at sign-out', () => {
  const worldWithDraft = async () => {
    const world = await startedWorld();
    await world.store.set(changeDraftAtom, 'subscription', { reference: '4471' });
    await world.store.set(signOutAtom);
    return world;
  };

  test('waits for its account', async () => {
    const { phone } = await worldWithDraft();

    const restarted = await start(phone);
    await restarted.set(signInAtom, LOGIN);

    expect(restarted.get(draftsAtom).subscription.reference).toBe('4471');
  });

  test('is not seen by a second account', async () => {
    const { store, server } = await worldWithDraft();
    server.answer('POST /auth/login', rotatedSession({ user: aUser({ id: idNumber(99) }) }));

    await store.set(signInAtom, LOGIN);

    expect(store.get(draftsAtom)).toEqual({});
  });
});

describe('While fingerprint is being turned on', () => {
  const worldAtOffer = async () => {
    const world = await startedWorld({ signedIn: false });
    await world.store.set(signInAtom, LOGIN);
    return world;
  };

  const loseWrites = (store, method) => jest.spyOn(store, method).mockResolvedValue();

  test('a token that a kill left behind is removed at the next start', async () => {
    const { store, phone } = await worldAtOffer();
    const lostWrites = loseWrites(phone.secureStore, 'set');
    await store.set(turnOnFingerprintAtom, LOGIN.password);
    await jest.advanceTimersByTimeAsync(SECOND);
    lostWrites.mockRestore();

    await start(phone);

    expect(unguardedValues(phone)).not.toContain('refresh-token');
  });

  test('a kill that left neither secret leads to the password', async () => {
    const { store, phone } = await worldAtOffer();
    loseWrites(phone.storage, 'setItem');
    await store.set(turnOnFingerprintAtom, LOGIN.password);

    const restarted = await start(phone);

    expect(restarted.get(noticeAtom)).toEqual({ reason: 'sessionEnded', phone: LOGIN.phone });
  });

  test('a session that ends under the prompt leaves no credential', async () => {
    const { store, phone } = await worldAtOffer();
    const { save } = phone.biometrics;
    phone.biometrics.save = (credential) => store.set(signOutAtom).then(() => save(credential));

    await expect(store.set(turnOnFingerprintAtom, LOGIN.password)).rejects.toThrow('signed_out');

    expect(phone.biometrics.credential).toBeNull();
  });
});

test('discards a refresh token that outlived a reinstall', async () => {
  const { phone } = await fakeWorld();
  phone.storage.values.clear();

  const store = await start(phone);

  expect(store.get(userAtom)).toBeNull();
  expect(unguardedValues(phone)).not.toContain('refresh-token');
});
