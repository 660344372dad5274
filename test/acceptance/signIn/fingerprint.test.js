import { act, screen } from '@testing-library/react-native';

import { HOUR } from '../../../domain/time';
import { unguardedValues } from '../../app/signIn/unguardedValues';
import { launch, press, type } from '../../app/support/actions';
import { signInAndTurnOnFingerprint, signOut } from '../../app/support/signInActions';
import { clock } from '../../support/clock';
import { newRider } from '../../support/people';
import { callerWith, setUpServer, visitor } from '../../support/server';
import { newPhoneOnServer } from '../support/realPhone';

setUpServer();

const riderWithFingerprint = async () => {
  const rider = await newRider();
  const { items: governorates } = await visitor.call('GET /governorates');
  await rider.call('PATCH /account', { governorateId: governorates[0].id });
  const phone = newPhoneOnServer();
  await launch(phone);
  await signInAndTurnOnFingerprint(rider);
  phone.biometrics.promptCount = 0;
  return { rider, phone };
};

// Home also opens from the cache, so only a change shows that the server knows who this is.
const changeNameTo = async (name) => {
  await press('Settings');
  await press('Edit your name');
  await type('Full name', name);
  await press('Save');
};

describe('Fingerprint sign-in', () => {
  test('signs in after a sign-out with one prompt and no password', async () => {
    const { phone } = await riderWithFingerprint();
    await signOut();

    await press('Use fingerprint');
    await changeNameTo('Mona Hassan');

    expect(await screen.findByText('Mona Hassan')).toBeOnTheScreen();
    expect(phone.biometrics.promptCount).toBe(1);
  });

  test('renews an expired access token with no prompt', async () => {
    const { phone } = await riderWithFingerprint();

    clock.advance(HOUR);
    await changeNameTo('Mona Hassan');

    expect(await screen.findByText('Mona Hassan')).toBeOnTheScreen();
    expect(phone.biometrics.promptCount).toBe(0);
  });

  test('a phone that is removed from another is signed out without being touched', async () => {
    const { rider } = await riderWithFingerprint();

    await act(async () => {
      const { items: phones } = await rider.call('GET /account/fingerprints');
      await rider.call(`DELETE /account/fingerprints/${phones[0].id}`);
    });

    expect(await screen.findByText(/Fingerprint sign-in has ended/)).toBeOnTheScreen();
    expect(screen.queryByText('Use fingerprint')).not.toBeOnTheScreen();
  });
});

describe('Of the values that can be read without a finger', () => {
  const signsIn = async (value) => {
    const replies = await Promise.all([
      visitor.attempt('POST /auth/refresh', { refreshToken: value }),
      visitor.attempt('POST /auth/refresh', { fingerprintCredential: value }),
      callerWith(value).attempt('GET /account'),
    ]);
    return replies.some(({ status }) => status === 200);
  };

  const countThatSignIn = async (phone) => {
    const longWords = new Set(unguardedValues(phone).match(/[\w.-]{32,}/g));
    const results = await Promise.all([...longWords].map(signsIn));
    return results.filter(Boolean).length;
  };

  test('none signs in with fingerprint on', async () => {
    const { phone } = await riderWithFingerprint();

    screen.unmount();

    expect(await countThatSignIn(phone)).toBe(0);
  });

  test('one signs in once fingerprint is off again', async () => {
    const { phone } = await riderWithFingerprint();
    await press('Settings');

    await press(/Sign in with fingerprint/, 'switch');
    await press('Turn off');
    await screen.findByRole('switch', { name: /Sign in with fingerprint/, checked: false });
    screen.unmount();

    expect(await countThatSignIn(phone)).toBe(1);
  });
});
