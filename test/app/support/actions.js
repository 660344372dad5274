import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { parseISO } from 'date-fns/parseISO';

import App from '../../../App';
import i18n from '../../../src/i18n';

// What a person does with the app. Screen tests and acceptance tests share these.

const fire = (element, event, value) =>
  act(async () => {
    fireEvent(element, event, value);
  });

export const launch = async (phone) => {
  phone.system.launch();
  render(<App device={phone} />);
  await act(async () => {});
};

export const restart = async (phone) => {
  screen.unmount();
  await launch(phone);
};

/** Waits for an enabled control of that name. Of several it takes the last, which is on top. */
export const press = async (name, role = 'button') => {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await fire(controls.at(-1), 'press');
};

export const choose = (name) => press(name, 'radio');

export const select = async (label, name) => {
  await press(label);
  await choose(name);
};

export const type = async (label, text) =>
  fire(await screen.findByLabelText(label), 'changeText', text);

const pick = async (label, dateTime) => {
  await press(label);
  await fire(screen.getByTestId('date-time-picker'), 'pick', parseISO(dateTime));
};

export const pickDate = (label, date) => pick(label, date);

export const pickTime = (label, time) => pick(label, `2000-01-01T${time}`);

export const leaveApp = (phone) => act(async () => phone.system.setAppState('background'));

export const returnToApp = (phone) => act(async () => phone.system.setAppState('active'));

export const signInWithPassword = async ({ phone, password = 'a long password' }) => {
  await type(i18n.t('common.phone'), phone);
  await type(i18n.t('common.password'), password);
  await press(i18n.t('auth.signIn'));
};
