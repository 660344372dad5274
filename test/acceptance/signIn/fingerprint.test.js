import { act, screen } from '@testing-library/react-native';

import { HOUR } from '../../../domain/time';
import { launch, press, type } from '../../app/support/actions';
import { signInAndTurnOnFingerprint, signOut } from '../../app/support/signInActions';
import { clock } from '../../support/clock';
import { newRider } from '../../support/people';
import { setUpServer, visitor } from '../../support/server';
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
