import { screen } from '@testing-library/react-native';

import { newPhoneOnServer } from './support/realPhone';
import { MINUTE, SECOND } from '../../domain/time';
import { launch, press, type } from '../app/support/actions';
import { clock } from '../support/clock';
import { newRider } from '../support/people';
import { setUpServer, whatsApp } from '../support/server';
import { codeSentTo, tryCode } from '../support/signIn';

setUpServer();

const riderWithCode = async () => {
  const rider = await newRider();
  await launch(newPhoneOnServer());
  await press('Forgot password?');
  await type('Phone number', rider.phone);
  await press('Send code');
  await screen.findByText('Code sent on WhatsApp');
  return rider;
};

const enterCode = async (code) => {
  await type('6-digit code', code);
  await press('Continue');
};

const enterWrongCodes = async (rider, count) => {
  const wrongCode = codeSentTo(rider) === '000000' ? '111111' : '000000';
  for (let tried = 0; tried < count; tried += 1) await enterCode(wrongCode);
};

const requestAgainAfter = async (milliseconds) => {
  clock.advance(milliseconds);
  await press('Back');
  await press('Send code');
};

describe('Reset tries', () => {
  test('two wrong codes leave 3 tries', async () => {
    const rider = await riderWithCode();

    await enterWrongCodes(rider, 2);

    expect(await screen.findByText('3 tries left')).toBeOnTheScreen();
  });

  test('asking again within 60 seconds shows a countdown, and the first code still works', async () => {
    const rider = await riderWithCode();

    await requestAgainAfter(10 * SECOND);
    await screen.findByText(/^Request again in 00:\d\d$/);
    await enterCode(codeSentTo(rider));

    expect(await screen.findByText('Choose a new password')).toBeOnTheScreen();
    expect(whatsApp.messagesTo(rider.phone)).toHaveLength(1);
  });
});

describe('Reset lockout', () => {
  const lockedOutRider = async () => {
    const rider = await riderWithCode();
    await enterWrongCodes(rider, 5);
    await screen.findByText('This code no longer works');
    return rider;
  };

  test('five wrong codes void the right one', async () => {
    const rider = await lockedOutRider();
    screen.unmount();

    const { body } = await tryCode(rider, codeSentTo(rider));

    expect(body.code).toBe('code_void');
  });

  test('a new code is sent only after 15 minutes', async () => {
    const rider = await lockedOutRider();

    await requestAgainAfter(14 * MINUTE + 10 * SECOND);
    await screen.findByText(/^Request again in 00:\d\d$/);
    expect(whatsApp.messagesTo(rider.phone)).toHaveLength(1);

    await requestAgainAfter(50 * SECOND);
    await screen.findByText('5 tries left');
    expect(whatsApp.messagesTo(rider.phone)).toHaveLength(2);
  });
});

test('the right code leads to a new password, which signs in', async () => {
  const rider = await riderWithCode();
  await enterCode(codeSentTo(rider));
  await type('New password', 'a newer password');
  await press('Save password');
  await screen.findByText(/Sign in with the new one/);

  await type('Password', 'a newer password');
  await press('Sign in');

  expect(await screen.findByText('Choose your governorate')).toBeOnTheScreen();
});
