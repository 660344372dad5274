import { screen } from '@testing-library/react-native';

import { home, worldAtHome, worldWithFingerprint } from './support';
import { unguardedValues } from './unguardedValues';
import { listOf } from '../../../dev/fakeServer/records';
import { SECOND } from '../../../domain/time';
import { leaveApp, press, restart, returnToApp, type } from '../support/actions';
import { passTime } from '../support/fakeWorld';

const TOGGLE = /Sign in with fingerprint/;

const toggle = () => screen.getByRole('switch', { name: TOGGLE });

const worldAtSettings = async () => {
  const world = await worldAtHome();
  await press('Settings');
  return world;
};

const turnOn = async () => {
  await press(TOGGLE, 'switch');
  await type('Password', 'a long password');
  await press('Turn on');
};

test('changes the name', async () => {
  await worldAtSettings();
  await press('Edit your name');

  await type('Full name', ' Mona  Hassan ');
  await press('Save');

  expect(screen.getByText('Mona Hassan')).toBeOnTheScreen();
});

test('turning fingerprint on takes the stored token off the phone and spends it', async () => {
  const { phone, server } = await worldAtSettings();

  await turnOn();

  expect(toggle()).toBeChecked();
  expect(unguardedValues(phone)).not.toContain('refresh-token');
  expect(server.requestsTo('POST /auth/refresh')).toHaveLength(2);
});

test('a wrong password leaves fingerprint off', async () => {
  const { phone, server } = await worldAtSettings();
  server.refuse('POST /account/fingerprints', 403, 'wrong_password');

  await turnOn();

  expect(screen.getByText('That password is wrong.')).toBeOnTheScreen();
  expect(phone.biometrics.credential).toBeNull();
});

test('a credential that the sensor did not take is revoked', async () => {
  const { phone, server } = await worldAtSettings();
  jest.spyOn(phone.biometrics, 'save').mockResolvedValue({ problem: 'cancelled' });

  await turnOn();

  expect(screen.getByText(/so it is still off/)).toBeOnTheScreen();
  expect(server.requestsTo('DELETE /account/fingerprints/:id')).toHaveLength(1);
});

test('disables the toggle and says why when only weak face unlock is enrolled', async () => {
  const { phone } = await worldAtSettings();
  await leaveApp(phone);

  phone.biometrics.sensor = { kind: 'fingerprint', problem: 'tooWeak' };
  await returnToApp(phone);

  expect(toggle()).toBeDisabled();
  expect(toggle()).toHaveTextContent(/face unlock is not secure enough/);
});

test('with fingerprint turned off, the app opens without a prompt', async () => {
  const { phone } = await worldWithFingerprint();
  await press('Settings');

  await press(TOGGLE, 'switch');
  await press('Turn off');
  await restart(phone);

  expect(home()).toBeOnTheScreen();
  expect(phone.biometrics).toMatchObject({ credential: null, promptCount: 0 });
});

test('lists a fingerprint phone with its last use', async () => {
  await worldAtSettings();

  await press(/Fingerprint phones/);

  expect(await screen.findByText('Last used 7 February 2027 at 06:30')).toBeOnTheScreen();
});

test('takes a removed phone off the list', async () => {
  const { server } = await worldAtSettings();
  await press(/Fingerprint phones/);
  await press('Remove Galaxy A15');
  server.answer('GET /account/fingerprints', listOf([]));

  await press('Remove');

  expect(await screen.findByText('No phones yet')).toBeOnTheScreen();
});

test('changes the password', async () => {
  const { server } = await worldAtSettings();
  await press(/Change password/);

  await type('Current password', 'a long password');
  await type('New password', 'a longer password');
  await press('Save password');

  const [{ body }] = server.requestsTo('POST /account/password');
  expect(body).toEqual({ currentPassword: 'a long password', newPassword: 'a longer password' });
  expect(screen.getByText('Account code')).toBeOnTheScreen();
});

test('stays on Settings when a slow password change ends after its form was left', async () => {
  const { server } = await worldAtSettings();
  server.delay('POST /account/password', 5 * SECOND);
  await press(/Change password/);
  await type('Current password', 'a long password');
  await type('New password', 'a longer password');
  await press('Save password');
  await press('Back');

  await passTime(5 * SECOND);

  expect(screen.getByText('Account code')).toBeOnTheScreen();
});

test('stays on Settings when a slow change of governorate ends after its list was left', async () => {
  const { server } = await worldAtSettings();
  server.delay('PATCH /account', 5 * SECOND, server.user);
  await press(/Governorate/);
  await press('Save');
  await press('Back');

  await passTime(5 * SECOND);

  expect(screen.getByText('Account code')).toBeOnTheScreen();
});

test('shows when a requested deletion is due', async () => {
  await worldAtSettings();

  await press(/Request account deletion/);
  await press('Request deletion');

  expect(screen.getByText('Your data will be erased by 9 March 2027.')).toBeOnTheScreen();
});
