import { screen } from '@testing-library/react-native';

import { press, signInWithPassword } from './actions';
import i18n from '../../../src/i18n';

/** From a screen that has the Settings button. */
export const signOut = async () => {
  await press(i18n.t('common.settings'));
  await press(i18n.t('settings.signOut'));
  await screen.findByText(i18n.t('settings.signOutTitle'));
  await press(i18n.t('settings.signOut'));
  await screen.findByText(i18n.t('auth.forgotPassword'));
};

export const signInAndTurnOnFingerprint = async (user) => {
  await signInWithPassword(user);
  await screen.findByText(i18n.t('auth.offerTitle'));
  await press(i18n.t('auth.turnOn'));
  await screen.findByText(i18n.t('auth.turnedOn'));
};
