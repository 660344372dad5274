import { screen } from '@testing-library/react-native';

import { answerScans, BOARDINGS, openScan, queueScans, scan, sentScans } from './atTheDoor';
import { OMAR, passOf, SALMA } from './riders';
import { aUser, idNumber } from '../../../dev/fakeServer/records';
import { usualAnswers } from '../../../dev/fakeServer/usualAnswers';
import { SECOND } from '../../../domain/time';
import { EMPTY_LOG } from '../../../src/state/scanning/scanLog';
import { at } from '../../support/clock';
import { COLLEAGUE, endTrip, supervisorWorld } from '../supervisor/supervisorWorld';
import { launch, press, restart, signInWithPassword } from '../support/actions';
import { loseSignal, passTime, regainSignal } from '../support/fakeWorld';
import { signOut } from '../support/signInActions';

const BOARDED = { result: 'boarded', boardedAt: at('06:45').toISOString() };

const waitingNote = () => screen.queryByText(/waiting to sync/);

describe('a scan', () => {
  test('is stored on the phone before it is sent', async () => {
    const { server, phone } = await openScan();
    const whenSent = jest.fn(() => ({ results: [] }));
    server.answer(BOARDINGS, () => whenSent([...phone.storage.values.values()].join()));

    await scan(OMAR);

    expect(whenSent).toHaveBeenCalledWith(expect.stringContaining(passOf(OMAR)));
  });

  test('made offline syncs by itself, with the time when it was made', async () => {
    const world = await queueScans([OMAR]);
    await passTime(90 * SECOND);

    await regainSignal(world);

    expect(sentScans(world.server)).toMatchObject([
      { offline: true, scannedAt: expect.stringContaining('T04:45') },
    ]);
    expect(waitingNote()).not.toBeOnTheScreen();
  });

  test('is sent again after a server error', async () => {
    const { server } = await openScan();
    server.refuse(BOARDINGS, 500, 'server_error');
    await scan(OMAR);
    expect(waitingNote()).toBeOnTheScreen();

    server.answerAsUsual(BOARDINGS);
    await passTime(20 * SECOND);

    expect(waitingNote()).not.toBeOnTheScreen();
  });
});

describe('when the phone says it is online but every request hangs', () => {
  const routesOf = (server) => Object.keys(usualAnswers(server));

  const scanWhileHanging = async () => {
    const { server } = await openScan();
    routesOf(server).forEach(server.hang);
    await scan(OMAR);
    return server;
  };

  test('a pass is green at once and waits to sync', async () => {
    await scanWhileHanging();

    expect(screen.getByText('Boarded')).toBeOnTheScreen();
    expect(waitingNote()).toHaveTextContent('1 waiting to sync');
  });

  test('the same scan goes later as an offline one', async () => {
    const server = await scanWhileHanging();

    routesOf(server).forEach(server.answerAsUsual);
    await passTime(30 * SECOND);

    const [first, second] = sentScans(server);
    expect(second).toEqual({ ...first, offline: true });
    expect(waitingNote()).not.toBeOnTheScreen();
  });
});

describe('the queue', () => {
  const signOutWithOneQueued = async () => {
    const world = await queueScans([OMAR]);
    await press('Back');
    await signOut();
    await regainSignal(world);
    return world.server;
  };

  test('survives a restart', async () => {
    const world = await queueScans([OMAR, SALMA]);

    await restart(world.phone);
    await screen.findByText('2 waiting to sync');
    await regainSignal(world);

    expect(sentScans(world.server)).toHaveLength(2);
  });

  test("survives the trip's end", async () => {
    const world = await queueScans([OMAR]);
    await press('Back');

    await endTrip();
    await regainSignal(world);

    expect(sentScans(world.server)).toHaveLength(1);
  });

  test('survives a sign-out, and goes when its account is back', async () => {
    const server = await signOutWithOneQueued();

    await signInWithPassword(server.user);

    await passTime(SECOND);
    expect(sentScans(server)).toHaveLength(1);
  });

  test('is neither shown to another account nor sent by it', async () => {
    const server = await signOutWithOneQueued();
    const user = aUser({ ...COLLEAGUE, role: 'supervisor' });
    server.answer('POST /auth/login', { accessToken: 'theirs', refreshToken: 'theirs', user });
    server.answer('GET /account', user);

    await signInWithPassword(user);
    await press('Not now');
    await passTime(30 * SECOND);

    expect(waitingNote()).not.toBeOnTheScreen();
    expect(sentScans(server)).toEqual([]);
  });

  test('survives the one announced reload that changes the language', async () => {
    const { phone } = await queueScans([OMAR, SALMA]);
    await press('Back');
    await press('Settings');
    await press(/Language/);
    await screen.findByText('Mahatta will restart to change its language.');

    await press(/العربية/);
    await restart(phone);

    expect(await screen.findByText('2 بانتظار المزامنة')).toBeOnTheScreen();
    expect(phone.system.isRightToLeft).toBe(true);
    expect(phone.system.reload).toHaveBeenCalledTimes(1);
  });

  test('keeps a scan that got no result of its own', async () => {
    const world = await queueScans([OMAR, SALMA]);
    answerScans(world.server, BOARDED);

    await regainSignal(world);

    expect(waitingNote()).toHaveTextContent('1 waiting to sync');
  });

  test('goes in batches that the server takes', async () => {
    const { phone, server } = await supervisorWorld();
    const waiting = Array.from({ length: 450 }, (_, index) => ({ id: idNumber(index) }));
    await phone.storage.setItem(
      `saved/${server.user.id}/scans`,
      JSON.stringify({ ...EMPTY_LOG, waiting })
    );

    await launch(phone);
    await passTime(SECOND);

    expect(server.requestsTo(BOARDINGS).map(({ body }) => body.scans.length)).toEqual([
      200, 200, 50,
    ]);
  });
});

describe('a queued scan that the server refuses', () => {
  const refuseOmarOfTwo = async () => {
    const world = await queueScans([OMAR, SALMA]);
    answerScans(world.server, { result: 'expired' }, BOARDED);
    await regainSignal(world);
    return world;
  };

  test('holds up no other, and leaves the count', async () => {
    await refuseOmarOfTwo();

    expect(waitingNote()).not.toBeOnTheScreen();
    expect(screen.getByText('1 of 2 boarded')).toBeOnTheScreen();
  });

  test('is shown with its rider and reason, also after a restart', async () => {
    const { phone } = await refuseOmarOfTwo();

    await restart(phone);

    expect(await screen.findByText('Omar Fathy: Expired')).toBeOnTheScreen();
  });

  test('can be dismissed', async () => {
    await refuseOmarOfTwo();

    await press('Dismiss');

    expect(screen.queryByText('Omar Fathy: Expired')).not.toBeOnTheScreen();
  });
});

describe('a phone whose store is full', () => {
  const scanOnFullPhone = async () => {
    const world = await openScan();
    await loseSignal(world);
    world.phone.storage.capacity = 0;
    await scan(OMAR);
    return world;
  };

  test('says that the scan was not saved', async () => {
    await scanOnFullPhone();

    expect(await screen.findByText(/could not save its scans/)).toBeOnTheScreen();
  });

  test('still syncs the scan', async () => {
    const world = await scanOnFullPhone();

    await regainSignal(world);

    expect(sentScans(world.server)).toHaveLength(1);
  });
});
