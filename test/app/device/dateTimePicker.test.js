import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import AndroidPicker from '../../../src/device/pickerParts/AndroidPicker';
import i18n from '../../../src/i18n';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const TODAY = new Date('2027-02-07');

const picker = (onPick = () => {}) => (
  <I18nextProvider i18n={i18n}>
    <AndroidPicker mode="date" value={TODAY} onPick={onPick} />
  </I18nextProvider>
);

beforeEach(() => jest.clearAllMocks());

test("leaves Android's open dialog alone when its form is drawn again", () => {
  render(picker());

  screen.rerender(picker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test("hands over what was picked in Android's dialog", () => {
  const onPick = jest.fn();
  const picked = new Date('2027-05-27');
  render(picker(onPick));

  const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
  dialog.onValueChange({}, picked);

  expect(onPick).toHaveBeenCalledWith(picked);
});
