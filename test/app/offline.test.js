import { screen } from '@testing-library/react-native';

import { choose, launch, press, restart } from './support/actions';
import { fakeWorld, loseSignal, passTime, regainSignal } from './support/fakeWorld';
import { SECOND } from '../../domain/time';

// The governorate picker stands for any screen with a list and a server action.
const worldAtList = () => fakeWorld({ user: { governorateId: null } });

test('shows a saved list under the offline label after a restart with no signal', async () => {
  const world = await worldAtList();
  await launch(world.phone);
  await passTime(2 * SECOND);

  await loseSignal(world);
  await restart(world.phone);

  expect(await screen.findByText('Giza')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('keeps a saved list whose refresh failed', async () => {
  const { phone, server } = await worldAtList();
  await launch(phone);
  await passTime(10 * SECOND);
  server.refuse('GET /governorates', 500, 'server_error');
  await restart(phone);
  await passTime(10 * SECOND);

  await restart(phone);

  expect(await screen.findByText('Giza')).toBeOnTheScreen();
});

test('disables a server action while offline', async () => {
  const world = await worldAtList();
  await launch(world.phone);
  await choose('Giza');

  await loseSignal(world);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('shows progress while a call is slow', async () => {
  const { phone, server } = await worldAtList();
  server.delay('PATCH /account', 10 * SECOND, server.user);
  await launch(phone);
  await choose('Giza');

  await press('Save');
  await passTime(9 * SECOND);

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});

test('gives up on a call after 15 seconds', async () => {
  const { phone, server } = await worldAtList();
  server.hang('PATCH /account');
  await launch(phone);
  await choose('Giza');

  await press('Save');
  await passTime(15 * SECOND);

  expect(screen.getByText(/The server did not answer/)).toBeOnTheScreen();
});

test('loads a list by itself when the signal returns', async () => {
  const world = await worldAtList();
  await loseSignal(world);
  await launch(world.phone);
  await screen.findByText('This needs a connection');

  await regainSignal(world);

  expect(await screen.findByText('Giza')).toBeOnTheScreen();
});

test('comes back online by itself when the server does', async () => {
  const { phone, server } = await worldAtList();
  server.setReachable(false);
  await launch(phone);
  await screen.findByText('Offline');

  server.setReachable(true);
  await passTime(5 * SECOND);

  expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
});

test('offers Retry for a list that failed', async () => {
  const { phone, server } = await worldAtList();
  server.refuse('GET /governorates', 500, 'server_error');
  await launch(phone);
  await screen.findByText('This did not load');

  server.answerAsUsual('GET /governorates');
  await press('Retry');

  expect(await screen.findByText('Giza')).toBeOnTheScreen();
});
