import { screen } from '@testing-library/react-native';

import { home, waitForCacheToSave, worldAtHome, worldAtWelcome } from './support';
import { unguardedValues } from './unguardedValues';
import { listOf, ORGANIZATION } from '../../../dev/fakeServer/records';
import { SECOND } from '../../../domain/time';
import {
  choose,
  launch,
  press,
  restart,
  select,
  signInWithPassword,
  type,
} from '../support/actions';
import { fakeWorld, loseSignal, passTime } from '../support/fakeWorld';
import { signOut } from '../support/signInActions';

const OFFER = 'Sign in with your fingerprint?';

describe('Sign in', () => {
  test('reads a phone number in Arabic digits, and the password as typed', async () => {
    const { server } = await worldAtWelcome();

    await signInWithPassword({ phone: '٠١٠٠٠٠٠٠٠٠١', password: ' كلمة ١٢٣٤ ' });

    const [{ body }] = server.requestsTo('POST /auth/login');
    expect(body).toEqual({ phone: '+201000000001', password: ' كلمة ١٢٣٤ ' });
  });

  test('says that the phone number or password is wrong', async () => {
    const { server } = await worldAtWelcome();
    server.refuse('POST /auth/login', 401, 'wrong_credentials');

    await signInWithPassword(server.user);

    expect(screen.getByText('The phone number or password is wrong.')).toBeOnTheScreen();
  });

  test('offers fingerprint once, with its warning', async () => {
    const { server } = await worldAtWelcome();
    await signInWithPassword(server.user);
    await screen.findByText('Any finger enrolled on this phone will open your account.');
    await press('Not now');
    await signOut();

    await signInWithPassword(server.user);

    expect(screen.queryByText(OFFER)).not.toBeOnTheScreen();
  });

  test('does not offer fingerprint on a phone that cannot guard it', async () => {
    const { phone, server } = await fakeWorld({ signedIn: false });
    phone.biometrics.sensor = { kind: 'fingerprint', problem: 'tooWeak' };
    await launch(phone);

    await signInWithPassword(server.user);

    expect(home()).toBeOnTheScreen();
    expect(screen.queryByText(OFFER)).not.toBeOnTheScreen();
  });

  test('is where a refused session ends up, with the phone filled in', async () => {
    const { phone, server } = await fakeWorld();
    server.refuse('POST /auth/refresh', 401, 'signed_out');

    await launch(phone);

    expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('01000000001');
  });

  test('is reached when the keystore cannot be read', async () => {
    const { phone } = await fakeWorld();
    jest.spyOn(phone.secureStore, 'get').mockRejectedValue(new Error('Could not decrypt'));

    await launch(phone);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('keeps no pass of whoever signed out', async () => {
    const { phone } = await worldAtHome();

    await signOut();
    await waitForCacheToSave();

    expect(unguardedValues(phone)).not.toContain('A-PASS');
  });
});

describe('Register', () => {
  test('creates the account and asks for a governorate', async () => {
    const { server } = await worldAtWelcome({ user: { governorateId: null } });
    await press('Create an account');

    await type('Full name', 'Mona Adel');
    await type('Phone number', '010 0000 0001');
    await type('Password', 'a long password');
    await select('University or company', ORGANIZATION.name);
    await choose('Student');
    await press('Create account');

    expect(await screen.findByText('Choose your governorate')).toBeOnTheScreen();
    expect(server.requestsTo('POST /auth/register')).toMatchObject([
      {
        body: {
          phone: '+201000000001',
          orgId: ORGANIZATION.id,
          riderType: 'student',
          locale: 'en',
        },
      },
    ]);
  });

  test('lets a new rider sign out from the governorate picker', async () => {
    await worldAtHome({ user: { governorateId: null } });

    await press('Sign out');
    await press('Sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('Forgot password', () => {
  const requestCode = async () => {
    await press('Forgot password?');
    await type('Phone number', '01000000001');
    await press('Send code');
  };

  test('counts down to the next request', async () => {
    await worldAtWelcome();
    await requestCode();
    await passTime(59 * SECOND);
    expect(screen.getByText('Request again in 00:01')).toBeOnTheScreen();

    await passTime(2 * SECOND);

    expect(screen.getByRole('button', { name: 'Request a new code' })).toBeEnabled();
  });

  test("words the wait after the day's last code in hours", async () => {
    const { server } = await worldAtWelcome();
    server.answer('POST /auth/reset/request', { triesLeft: 5, retryInSeconds: 17 * 3600 + 900 });

    await requestCode();

    expect(screen.getByText(/Request again in about 17 hours/)).toBeOnTheScreen();
  });

  test('starts no countdown when the code was not sent', async () => {
    const { server } = await worldAtWelcome();
    server.refuse('POST /auth/reset/request', 502, 'send_failed');

    await requestCode();

    expect(screen.getByText(/could not be sent on WhatsApp/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled();
  });

  test('stays on Welcome when a slow check of the code ends after it was left', async () => {
    const { server } = await worldAtWelcome();
    server.delay('POST /auth/reset/verify', 5 * SECOND, { resetToken: 'a-reset-token' });
    await requestCode();
    await type('6-digit code', '012345');
    await press('Continue');
    await press('Back');
    await press('Back');

    await passTime(5 * SECOND);

    expect(screen.getByText('Forgot password?')).toBeOnTheScreen();
  });

  test('leads to a new code when the password came too late', async () => {
    const { server } = await worldAtWelcome();
    server.refuse('POST /auth/reset/complete', 400, 'reset_expired');
    await requestCode();
    await type('6-digit code', '012345');
    await press('Continue');
    await type('New password', 'a newer password');
    await press('Save password');

    await press('Request a new code');

    expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });
});

describe('Language', () => {
  test('changes with one announced reload', async () => {
    const { phone } = await worldAtWelcome();
    await press('العربية');
    await screen.findByText(/Mahatta will restart/);

    await press('استخدام العربية');
    await restart(phone);

    expect(screen.getByRole('button', { name: 'تسجيل الدخول' })).toBeOnTheScreen();
    expect(phone.system.isRightToLeft).toBe(true);
    expect(phone.system.reload).toHaveBeenCalledTimes(1);
  });

  test('asks for a restart when the reload did not turn the layout', async () => {
    const { phone } = await worldAtWelcome({ language: 'ar' });
    jest.spyOn(phone.system, 'setRightToLeft').mockReturnValue();
    await press('English');

    await press('Use English');
    await restart(phone);

    expect(screen.getByText(/Close Mahatta and open it again/)).toBeOnTheScreen();
    expect(phone.system.reload).toHaveBeenCalledTimes(1);
  });
});

describe('A crashed screen', () => {
  let reactLog;
  beforeEach(() => {
    reactLog = jest.spyOn(console, 'error').mockReturnValue();
  });
  afterEach(() => reactLog.mockRestore());

  const crashedWorld = async () => {
    const world = await worldAtHome();
    world.server.answer('GET /account/fingerprints', listOf([null]));
    await press('Settings');
    await press(/Fingerprint phones/);
    await screen.findByText('Restart');
    await waitForCacheToSave();
    return world;
  };

  test('is reported and offers a restart', async () => {
    const { phone } = await crashedWorld();

    await press('Restart');

    expect(phone.reportCrash).toHaveBeenCalled();
    expect(phone.system.reload).toHaveBeenCalledTimes(1);
  });

  test('restarts without the cached data that may have crashed it', async () => {
    const { phone, server } = await crashedWorld();

    await press('Restart');

    expect(phone.storage.values.has(`cache/${server.user.id}`)).toBe(false);
  });

  test('keeps the pass when it restarts with no signal', async () => {
    const world = await crashedWorld();
    await loseSignal(world);

    await press('Restart');

    expect(unguardedValues(world.phone)).toContain('A-PASS');
    expect(world.phone.system.reload).toHaveBeenCalledTimes(1);
  });
});
