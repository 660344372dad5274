import { screen } from '@testing-library/react-native';

import { SECOND } from '../../../domain/time';
import { launch } from '../support/actions';
import { fakeWorld, passTime } from '../support/fakeWorld';
import { signInAndTurnOnFingerprint } from '../support/signInActions';

export const home = () => screen.queryByText('Hello, Mona');

export const waitForCacheToSave = () => passTime(2 * SECOND);

export const worldAtWelcome = async (options) => {
  const world = await fakeWorld({ ...options, signedIn: false });
  await launch(world.phone);
  return world;
};

export const worldAtHome = async (options) => {
  const world = await fakeWorld(options);
  await launch(world.phone);
  await waitForCacheToSave();
  return world;
};

/** Signed in with fingerprint on. Prompts are counted from here. */
export const worldWithFingerprint = async (options) => {
  const world = await worldAtWelcome(options);
  await signInAndTurnOnFingerprint(world.server.user);
  await waitForCacheToSave();
  world.phone.biometrics.promptCount = 0;
  return world;
};
