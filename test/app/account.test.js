import { screen } from '@testing-library/react-native';

import { startTripWith } from './boarding/atTheDoor';
import { OMAR } from './boarding/riders';
import { home, waitForCacheToSave } from './signIn/support';
import { unguardedValues } from './signIn/unguardedValues';
import { onTrip, openToday } from './supervisor/supervisorWorld';
import { choose, launch, leaveApp, press, restart, returnToApp, type } from './support/actions';
import { fakeWorld, loseSignal, passTime } from './support/fakeWorld';
import { aSubscription, GIZA } from '../../dev/fakeServer/records';
import { MINUTE, SECOND } from '../../domain/time';

describe('The governorate', () => {
  const NEW_RIDER = { governorateId: null };

  test("saves a new rider's governorate on their account", async () => {
    const { phone, server } = await fakeWorld({ user: NEW_RIDER });
    await launch(phone);

    await choose('Giza');
    await press('Save');

    expect(server.requestsTo('PATCH /account')).toMatchObject([
      { body: { governorateId: GIZA.id } },
    ]);
  });

  test('finds a governorate by a loose Arabic spelling, offline too', async () => {
    const world = await fakeWorld({ user: NEW_RIDER, language: 'ar' });
    await launch(world.phone);
    await passTime(2 * SECOND);
    await loseSignal(world);
    await restart(world.phone);

    await type('بحث', 'الجيزه');

    expect(screen.getByRole('radio')).toHaveTextContent(/الجيزة/);
  });

  test('is not undone by a slow read of the account from before it was saved', async () => {
    const { phone, server } = await fakeWorld({ user: NEW_RIDER });
    server.delay('GET /account', 5 * SECOND, { ...server.user });
    await launch(phone);
    await choose('Giza');
    await press('Save');

    await passTime(5 * SECOND);

    expect(home()).toBeOnTheScreen();
  });
});

describe('A supervisor who is made a rider', () => {
  const demote = async (server) => {
    server.answer('GET /account', { ...server.user, role: 'rider' });
    server.refuse('GET /trips/today', 403, 'forbidden');
    await passTime(MINUTE);
  };

  const demoteAndReturn = async ({ phone, server }) => {
    await leaveApp(phone);
    await demote(server);
    await returnToApp(phone);
    await waitForCacheToSave();
  };

  test("is taken to Home once the server refuses today's trips", async () => {
    const { server } = await openToday();

    await demote(server);

    expect(home()).toBeOnTheScreen();
  });

  test('stops sharing, though no fix came to be refused', async () => {
    const world = await onTrip();

    await demoteAndReturn(world);

    expect(world.phone.location.isUpdating).toBe(false);
  });

  test("keeps their own pass on the phone, and no other rider's name", async () => {
    const world = await startTripWith([OMAR]);
    await press('My rides');

    await demoteAndReturn(world);

    expect(unguardedValues(world.phone)).toContain(aSubscription().passToken);
    expect(unguardedValues(world.phone)).not.toContain(OMAR.name);
  });
});
