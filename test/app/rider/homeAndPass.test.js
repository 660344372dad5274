import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { photographPass } from './photographPass';
import { homeWith, REJECTED, UNPAID } from './riderWorld';
import { aLine, aSubscription, BADGE, idNumber, listOf } from '../../../dev/fakeServer/records';
import { PASS_SIGNING_KEY } from '../../../dev/fakeServer/usualAnswers';
import { signPass } from '../../../domain/pass';
import { DAY, SECOND } from '../../../domain/time';
import { worldWithFingerprint } from '../signIn/support';
import { leaveApp, press, restart, returnToApp } from '../support/actions';
import { loseSignal, passTime } from '../support/fakeWorld';

beforeAll(() => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1 } });
});

describe('Home', () => {
  test('shows the line, pickup stop, status and end date of a subscription', async () => {
    await homeWith([aSubscription({ pickupStopName: 'Corniche', endAt: '2027-03-03' })]);

    expect(await screen.findByText('Maadi')).toBeOnTheScreen();
    expect(screen.getByLabelText('Pickup stop: Corniche')).toBeOnTheScreen();
    expect(screen.getByText('Active')).toBeOnTheScreen();
    expect(screen.getByText('Until 3 March 2027')).toBeOnTheScreen();
  });

  test('shows when the next bus is due at the pickup stop', async () => {
    await homeWith([aSubscription()]);

    expect(await screen.findByText(/07:10/)).toBeOnTheScreen();
  });

  test('invites a rider with no subscription to browse lines', async () => {
    await homeWith([]);

    expect(await screen.findByText('No subscription yet – browse lines')).toBeOnTheScreen();
  });

  test.each([
    ['Pay EGP 900, then upload the receipt.', 'Upload receipt', UNPAID],
    ['Your receipt was rejected: The photo is blurred', 'Re-upload', REJECTED],
    ['Your subscription ends in 3 days.', 'Renew', aSubscription({ endAt: '2027-02-10' })],
    ['Today is your last day.', 'Renew', aSubscription({ endAt: '2027-02-07' })],
  ])('says "%s" and offers %s', async (words, button, subscription) => {
    await homeWith([subscription]);

    expect(await screen.findByText(words)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: button })).toBeEnabled();
  });

  test('gives each of two subscriptions its own pass', async () => {
    const line = { ...BADGE, id: idNumber(90), direction: 'from_site' };
    const evening = aSubscription({ id: idNumber(91), lineId: line.id, line, endAt: '2027-06-01' });
    await homeWith([aSubscription(), evening]);

    await press('Boarding pass');

    expect(screen.getByText('Valid until 1 June 2027')).toBeOnTheScreen();
  });
});

const openPass = async (subscription = aSubscription()) => {
  const world = await homeWith([subscription]);
  await press('Boarding pass');
  return world;
};

const openPassAfterAWeekOffline = async (subscription) => {
  const world = await homeWith([subscription]);
  await passTime(2 * SECOND);
  await loseSignal(world);
  jest.setSystemTime(Date.now() + 7 * DAY);
  await restart(world.phone);
  await press('Boarding pass');
};

describe('Boarding pass', () => {
  test("shows the rider's name, initials, line and validity", async () => {
    await openPass(aSubscription({ endAt: '2027-03-03' }));

    expect(screen.getByText('Mona Adel')).toBeOnTheScreen();
    expect(screen.getByText('MA')).toBeOnTheScreen();
    expect(screen.getByText('Maadi')).toBeOnTheScreen();
    expect(screen.getByText('Valid until 3 March 2027')).toBeOnTheScreen();
  });

  test('is read by an independent decoder in Arabic at 320 dp', async () => {
    const fields = { subscriptionId: idNumber(8), userId: idNumber(4), endAt: '2027-03-03' };
    const passToken = signPass(fields, PASS_SIGNING_KEY);
    await homeWith([aSubscription({ passToken })], { language: 'ar' });
    await press('بطاقة الركوب');

    const reading = await photographPass(screen.getByLabelText('رمز بطاقة الركوب'));

    expect(reading).toEqual({
      text: passToken,
      width: 288,
      colors: ['#000000', '#FFFFFF'],
      marginInModules: 4,
      isMirrored: false,
    });
  });

  test('opens after a week with no signal', async () => {
    await openPassAfterAWeekOffline(aSubscription({ endAt: '2027-03-03' }));

    expect(screen.getByLabelText('Boarding pass QR code')).toBeOnTheScreen();
    expect(screen.getByText('Valid until 3 March 2027')).toBeOnTheScreen();
  });

  test('opens with no signal after more was read than Android can keep', async () => {
    const overTwoMegabytes = listOf([aLine({ padding: 'م'.repeat(1_100_000) })]);
    const world = await homeWith([aSubscription()], {
      answers: { 'GET /lines': overTwoMegabytes },
    });
    await press(/^Lines/);
    await passTime(2 * SECOND);

    await loseSignal(world);
    await restart(world.phone);
    await press('Boarding pass');

    expect(screen.getByLabelText('Boarding pass QR code')).toBeOnTheScreen();
  });

  test('says so when its date has passed with no signal', async () => {
    await openPassAfterAWeekOffline(aSubscription({ endAt: '2027-02-13' }));

    expect(screen.getByText('This pass ended on 13 February 2027')).toBeOnTheScreen();
    expect(screen.queryByText(/Valid until/)).not.toBeOnTheScreen();
  });
});

describe('brightness', () => {
  test('is raised while the pass shows', async () => {
    const { phone } = await openPass();

    expect(phone.brightness.isRaised).toBe(true);
  });

  test('is restored on going back', async () => {
    const { phone } = await openPass();

    await press('Back');

    expect(phone.brightness.isRaised).toBe(false);
  });

  test.each(['inactive', 'background'])('is restored when the app turns %s', async (state) => {
    const { phone } = await openPass();

    await act(async () => phone.system.setAppState(state));

    expect(phone.brightness.isRaised).toBe(false);
  });

  test('stays restored while the lock covers the pass', async () => {
    const { phone } = await worldWithFingerprint();
    await press('Boarding pass');
    await leaveApp(phone);
    jest.setSystemTime(Date.now() + DAY);
    phone.biometrics.promptProblem = 'cancelled';

    await returnToApp(phone);

    expect(phone.brightness.isRaised).toBe(false);
  });

  test('is raised again on coming back to the pass', async () => {
    const { phone } = await openPass();
    await leaveApp(phone);

    await returnToApp(phone);

    expect(phone.brightness.isRaised).toBe(true);
  });
});
