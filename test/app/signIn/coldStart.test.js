import { screen } from '@testing-library/react-native';

import { home, waitForCacheToSave, worldWithFingerprint } from './support';
import { unguardedValues } from './unguardedValues';
import { aFingerprintPhone } from '../../../dev/fakeServer/records';
import { leaveApp, press, restart, signInWithPassword, type } from '../support/actions';
import { loseSignal } from '../support/fakeWorld';

describe('A cold start', () => {
  test('opens the pass after one touch, with no signal', async () => {
    const world = await worldWithFingerprint();
    await loseSignal(world);

    await restart(world.phone);
    await press('Boarding pass');

    expect(screen.getByLabelText(/QR code/)).toBeOnTheScreen();
    expect(world.phone.biometrics.promptCount).toBe(1);
  });

  test('shows Home from the cache while the server hangs', async () => {
    const { phone, server } = await worldWithFingerprint();
    server.hang('POST /auth/refresh');

    await restart(phone);

    expect(await screen.findByRole('button', { name: 'Boarding pass' })).toBeOnTheScreen();
  });

  test('does not prompt when the system starts the app in the background', async () => {
    const { phone } = await worldWithFingerprint();
    await leaveApp(phone);
    jest.spyOn(phone.system, 'launch').mockReturnValue();

    await restart(phone);

    expect(screen.getByText(/Welcome back, Mona/)).toBeOnTheScreen();
    expect(phone.biometrics.promptCount).toBe(0);
  });

  test('prompts although the app became active while the lock was being drawn', async () => {
    const { phone } = await worldWithFingerprint();
    jest.spyOn(phone.system, 'getAppState').mockReturnValueOnce('inactive');

    await restart(phone);

    expect(phone.biometrics.promptCount).toBe(1);
  });

  test('greets by name and sends nothing until the finger is read', async () => {
    const { phone, server } = await worldWithFingerprint();
    const refreshCount = server.requestsTo('POST /auth/refresh').length;
    phone.biometrics.promptProblem = 'cancelled';

    await restart(phone);

    expect(screen.getByText(/Welcome back, Mona/)).toBeOnTheScreen();
    expect(screen.getByText(/Sign-in was cancelled/)).toBeOnTheScreen();
    expect(server.requestsTo('POST /auth/refresh')).toHaveLength(refreshCount);
  });

  test('leaves no unguarded value that signs in', async () => {
    const { phone } = await worldWithFingerprint();

    await restart(phone);
    await waitForCacheToSave();

    expect(unguardedValues(phone)).not.toMatch(/refresh-token|access-token|fingerprint-credential/);
  });

  test('keeps the credential after too many failed touches', async () => {
    const { phone } = await worldWithFingerprint();
    phone.biometrics.promptProblem = 'lockedOut';
    await restart(phone);
    await screen.findByText(/Try later or use your password/);

    phone.biometrics.promptProblem = null;
    await press('Use fingerprint');

    expect(home()).toBeOnTheScreen();
  });

  test('takes the password instead, and ties that session to the phone', async () => {
    const { phone, server } = await worldWithFingerprint();
    phone.biometrics.promptProblem = 'cancelled';
    await restart(phone);

    await press('Use password');
    await signInWithPassword(server.user);

    expect(home()).toBeOnTheScreen();
    expect(server.requestsTo('POST /auth/login')[1].body.fingerprintId).toBe(
      aFingerprintPhone().id
    );
  });

  test('explains an added finger, fills in the phone, and offers fingerprint again', async () => {
    const { phone } = await worldWithFingerprint();
    await phone.biometrics.enrolAnotherFinger();
    await restart(phone);
    await screen.findByText(/fingerprints have changed/);

    await type('Password', 'a long password');
    await press('Sign in');

    expect(await screen.findByText('Sign in with your fingerprint?')).toBeOnTheScreen();
  });

  test('explains a revoked credential and removes it', async () => {
    const { phone, server } = await worldWithFingerprint();
    server.refuse('POST /auth/refresh', 401, 'fingerprint_revoked');

    await restart(phone);

    expect(await screen.findByText(/Fingerprint sign-in has ended/)).toBeOnTheScreen();
    expect(phone.biometrics.credential).toBeNull();
  });

  test('removes a credential that outlived a reinstall, without a prompt', async () => {
    const { phone } = await worldWithFingerprint();
    phone.storage.values.clear();

    await restart(phone);

    expect(screen.getByText(/Mahatta was reinstalled/)).toBeOnTheScreen();
    expect(phone.biometrics).toMatchObject({ credential: null, promptCount: 0 });
  });
});
