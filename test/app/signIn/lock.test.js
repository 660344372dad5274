import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { home, waitForCacheToSave, worldWithFingerprint } from './support';
import { unguardedValues } from './unguardedValues';
import {
  anInboxItem,
  aRunningStaffTrip,
  aUser,
  idNumber,
  listOf,
} from '../../../dev/fakeServer/records';
import { DAY, HOUR, MINUTE, SECOND } from '../../../domain/time';
import { POSITION, reportFix } from '../supervisor/supervisorWorld';
import {
  leaveApp,
  press,
  restart,
  returnToApp,
  signInWithPassword,
  type,
} from '../support/actions';
import { loseSignal, passTime } from '../support/fakeWorld';
import { signOut } from '../support/signInActions';

const stayAway = async (phone, milliseconds) => {
  await leaveApp(phone);
  jest.setSystemTime(Date.now() + milliseconds);
  await returnToApp(phone);
};

const lockAndCancel = async (phone) => {
  phone.biometrics.promptProblem = 'cancelled';
  await stayAway(phone, 5 * MINUTE);
  phone.biometrics.promptProblem = null;
};

describe('Coming back to the app', () => {
  test('asks for nothing within five minutes, nor for a refresh', async () => {
    const { phone, server } = await worldWithFingerprint();
    const refreshCount = server.requestsTo('POST /auth/refresh').length;
    server.refuse('GET /account', 401, 'signed_out');

    await stayAway(phone, 5 * MINUTE - SECOND);

    expect(server.requestsTo('POST /auth/refresh')).toHaveLength(refreshCount + 1);
    expect(phone.biometrics.promptCount).toBe(0);
  });

  test('hides the screen and its dialog after five minutes', async () => {
    const { phone } = await worldWithFingerprint();
    await press('Settings');
    await press('Edit your name');

    await lockAndCancel(phone);

    expect(screen.queryByText('Account code')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Full name', { includeHiddenElements: true })).not.toBeVisible();
  });

  test('returns to the same screen and typing, whatever Back did meanwhile', async () => {
    jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
    const { phone } = await worldWithFingerprint();
    await press('Settings');
    await press('Edit your name');
    await type('Full name', 'Mona Adel Ha');
    await lockAndCancel(phone);

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    await press('Use fingerprint');

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Mona Adel Ha');
  });

  test('locks although the clock was set back to hide the absence', async () => {
    const { phone } = await worldWithFingerprint();
    await leaveApp(phone);
    await passTime(6 * MINUTE);

    jest.setSystemTime(Date.now() - 5 * MINUTE);
    await returnToApp(phone);

    expect(phone.biometrics.promptCount).toBe(1);
  });

  test('does not repeat a cancelled prompt that took the app away', async () => {
    const { phone } = await worldWithFingerprint();
    await lockAndCancel(phone);

    await stayAway(phone, SECOND);

    expect(phone.biometrics.promptCount).toBe(1);
  });

  test('prompts by itself again when it was left locked for long', async () => {
    const { phone } = await worldWithFingerprint();
    await lockAndCancel(phone);

    await stayAway(phone, HOUR);

    expect(home()).toBeOnTheScreen();
  });

  test('does not prompt over the password form', async () => {
    const { phone } = await worldWithFingerprint();
    await lockAndCancel(phone);
    await press('Use password');

    await stayAway(phone, HOUR);

    expect(phone.biometrics.promptCount).toBe(1);
  });
});

describe('The cover', () => {
  test('hides the account in the app switcher', async () => {
    const { phone } = await worldWithFingerprint();

    await act(async () => phone.system.setAppState('inactive'));

    expect(screen.getByTestId('cover')).toBeOnTheScreen();
  });

  test('is gone after a short absence', async () => {
    const { phone } = await worldWithFingerprint();

    await stayAway(phone, MINUTE);

    expect(screen.queryByTestId('cover')).not.toBeOnTheScreen();
  });

  test('does not hold Home back while the Face ID prompt fades', async () => {
    const { phone } = await worldWithFingerprint();
    await lockAndCancel(phone);

    await act(async () => phone.system.setAppState('inactive'));
    await press('Use fingerprint');

    expect(screen.queryByTestId('cover')).not.toBeOnTheScreen();
  });
});

describe("A supervisor's trip", () => {
  const worldOnTrip = async () => {
    const world = await worldWithFingerprint({ user: { role: 'supervisor' } });
    world.server.answer('GET /trips/today', listOf([aRunningStaffTrip()]));
    await press('Start trip');
    return world;
  };

  test('keeps the app from locking', async () => {
    const { phone } = await worldOnTrip();

    await stayAway(phone, 20 * MINUTE);

    expect(phone.biometrics.promptCount).toBe(0);
  });

  test('is shared from a pocket after the access token expires, with no prompt or sign-out', async () => {
    const { phone, server } = await worldOnTrip();
    await leaveApp(phone);

    jest.setSystemTime(Date.now() + 20 * MINUTE);
    await reportFix(phone);
    await returnToApp(phone);

    expect(server.requestsTo(POSITION)).toMatchObject([{ token: 'a-sharing-token' }]);
    expect(phone.biometrics.promptCount).toBe(0);
    expect(await screen.findByText('End trip')).toBeOnTheScreen();
  });

  test('that nobody ended does not keep the app open the next day', async () => {
    const world = await worldOnTrip();
    await stayAway(world.phone, 20 * MINUTE);
    await loseSignal(world);

    await stayAway(world.phone, DAY);

    expect(world.phone.biometrics.promptCount).toBe(1);
  });
});

describe('After sign-out', () => {
  test('Welcome waits to be asked, and says Face ID where the phone has it', async () => {
    const { phone } = await worldWithFingerprint();
    await signOut();
    phone.biometrics.sensor = { kind: 'face', problem: null };

    await restart(phone);

    expect(screen.getByRole('button', { name: 'Use Face ID' })).toBeOnTheScreen();
    expect(phone.biometrics.promptCount).toBe(0);
  });

  test('"Forget this phone" removes the credential, the name and the pass', async () => {
    const { phone } = await worldWithFingerprint();
    await signOut();

    await press('Forget this phone');
    await press('Forget');
    await waitForCacheToSave();

    expect(phone.biometrics.credential).toBeNull();
    expect(unguardedValues(phone)).not.toMatch(/Mona|A-PASS/);
  });

  test("a forgotten phone leaves the account's list at its next sign-in", async () => {
    const { server } = await worldWithFingerprint();
    await signOut();
    await press('Forget this phone');
    await press('Forget');

    await signInWithPassword(server.user);

    expect(server.requestsTo('DELETE /account/fingerprints/:id')).toHaveLength(1);
  });
});

describe.each([
  ['after a sign-out', signOut],
  ['over the lock', (phone) => lockAndCancel(phone).then(() => press('Use password'))],
])('A second account that signs in %s', (description, reachWelcome) => {
  const signInAsOmar = async (server) => {
    const user = aUser({ id: idNumber(99), name: 'Omar Fathy', phone: '+201000000002' });
    server.answer('POST /auth/login', { accessToken: 'omar', refreshToken: 'omar', user });
    server.answer('GET /account', user);
    server.hang('GET /subscriptions');
    await signInWithPassword(user);
    await press('Not now');
  };

  test("finds nothing of the first one's name, pass or credential", async () => {
    const { phone, server } = await worldWithFingerprint();
    await reachWelcome(phone);

    await signInAsOmar(server);
    await waitForCacheToSave();

    expect(screen.queryByText('Boarding pass')).not.toBeOnTheScreen();
    expect(phone.biometrics.credential).toBeNull();
    expect(unguardedValues(phone)).not.toMatch(/Mona|A-PASS/);
  });

  test("finds none of the first one's alerts", async () => {
    const { phone, server } = await worldWithFingerprint();
    await act(async () => server.push('inbox:added', anInboxItem()));
    await waitFor(() => expect(phone.notifications.shown).toHaveLength(1));
    await reachWelcome(phone);

    await signInAsOmar(server);

    expect(phone.notifications).toMatchObject({ shown: [], waiting: [] });
  });
});
