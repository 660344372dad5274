import { createFakeSocket } from '../../../dev/fakeServer/createFakeSocket';
import { MINUTE, SECOND } from '../../../domain/time';
import { createLineWatcher } from '../../../src/api/createLineWatcher';
import { keepSocketOpen } from '../../../src/api/keepSocketOpen';

const pass = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

const newListener = () => ({ onLine: jest.fn(), onTrip: jest.fn(), onLost: jest.fn() });

const openSocket = async () => {
  const isReachable = jest.fn(() => true);
  const watchLine = jest.fn(async () => ({ data: { trips: [] } }));
  const getToken = jest.fn(async (refusedToken) => (refusedToken ? 'renewed' : 'first'));
  const server = { createSocket: () => createFakeSocket({ isReachable, watchLine }) };
  const { socket, close } = keepSocketOpen(server, getToken);
  await pass();

  const cutBriefly = () => {
    isReachable.mockReturnValueOnce(false);
    socket.followSignal();
    socket.followSignal();
  };
  return { socket, close, cutBriefly, getToken, watchLine, watcher: createLineWatcher(socket) };
};

beforeEach(() => jest.useFakeTimers());

describe('the socket', () => {
  test('renews a token that is refused when it reconnects', async () => {
    const { socket, cutBriefly } = await openSocket();
    socket.expireToken();

    cutBriefly();
    await pass(2 * SECOND);

    expect(socket).toMatchObject({ connected: true, auth: { token: 'renewed' } });
  });

  test('connects again after the server closes it', async () => {
    const { socket } = await openSocket();

    socket.disconnect();
    await pass(2 * SECOND);

    expect(socket.connected).toBe(true);
  });

  test('tries less and less often while it keeps failing', async () => {
    const { socket, getToken } = await openSocket();
    getToken.mockRejectedValue(new Error('unavailable'));

    socket.disconnect();
    await pass(10 * MINUTE);

    expect(getToken.mock.calls.length).toBeLessThan(100);
  });

  test('stays closed once the app closes it', async () => {
    const { socket, close } = await openSocket();

    close();
    await pass(MINUTE);

    expect(socket.connected).toBe(false);
  });
});

describe('a watched line', () => {
  test('is watched again after a reconnection', async () => {
    const { socket, watcher, cutBriefly } = await openSocket();
    watcher.listen('maadi', newListener());
    await pass();

    cutBriefly();
    await pass();

    expect([...socket.watchedLines]).toEqual(['maadi']);
  });

  test('stays watched while another screen still listens', async () => {
    const { socket, watcher } = await openSocket();
    watcher.listen('maadi', newListener());
    const leave = watcher.listen('maadi', newListener());
    await pass();

    leave();

    expect([...socket.watchedLines]).toEqual(['maadi']);
  });

  test('is unwatched when its last screen leaves', async () => {
    const { socket, watcher } = await openSocket();
    const leave = watcher.listen('maadi', newListener());
    await pass();

    leave();

    expect([...socket.watchedLines]).toEqual([]);
  });

  test("does not hear another line's trips", async () => {
    const { socket, watcher } = await openSocket();
    const [maadi, dokki] = [newListener(), newListener()];
    watcher.listen('maadi', maadi);
    watcher.listen('dokki', dokki);
    await pass();

    socket.receive('trip:changed', { trip: { lineId: 'dokki' } });

    expect(dokki.onTrip).toHaveBeenCalled();
    expect(maadi.onTrip).not.toHaveBeenCalled();
  });

  test('is asked for again after a refusal', async () => {
    const { watcher, watchLine } = await openSocket();
    const listener = newListener();
    watchLine.mockResolvedValueOnce({ data: { code: 'unavailable' } });

    watcher.listen('maadi', listener);
    await pass(15 * SECOND);

    expect(listener.onLine.mock.calls).toEqual([[{ trips: [] }]]);
  });
});
