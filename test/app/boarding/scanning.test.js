import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { answerScans, BOARDINGS, openScan, scan, startTripWith } from './atTheDoor';
import { OMAR, passOf, SALMA } from './riders';
import { DAY, MINUTE, SECOND } from '../../../domain/time';
import { colors } from '../../../src/styles/theme';
import { at } from '../../support/clock';
import { leaveApp, press, returnToApp } from '../support/actions';
import { loseSignal, passTime } from '../support/fakeWorld';
import { showToCamera } from '../support/scanActions';

const AT_06_40 = at('06:40').toISOString();

describe('a verdict', () => {
  test("that boards has the rider's name, green, a tick and a light vibration", async () => {
    const { phone } = await openScan();

    await scan(OMAR);

    const verdict = screen.getByLabelText('Boarded. Omar Fathy');
    expect(verdict).toHaveStyle({ backgroundColor: colors.green });
    expect(verdict.findByProps({ source: 'check-circle' })).toBeTruthy();
    expect(phone.haptics.felt).toEqual(['accept']);
  });

  test('that refuses has the reason, red, a cross and a strong vibration', async () => {
    const { phone } = await openScan();

    await showToCamera('a restaurant menu');

    const verdict = screen.getByLabelText('Invalid. This code is not a pass for your buses.');
    expect(verdict).toHaveStyle({ backgroundColor: colors.red });
    expect(verdict.findByProps({ source: 'close-circle' })).toBeTruthy();
    expect(phone.haptics.felt).toEqual(['refuse']);
  });

  test('is spoken to a screen reader', async () => {
    await openScan();

    await scan(SALMA);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Boarded. Salma Nour'
    );
  });

  test('in green clears after five seconds', async () => {
    await openScan();
    await scan(OMAR);

    await passTime(5 * SECOND);

    expect(screen.getByText('Ready to scan')).toBeOnTheScreen();
  });

  test('in green turns red when the server knows of an earlier boarding', async () => {
    const { server } = await openScan();
    answerScans(server, { result: 'already_boarded', boardedAt: AT_06_40 });

    await scan(OMAR);

    expect(await screen.findByLabelText('Already boarded at 06:40. Omar Fathy')).toBeOnTheScreen();
  });

  test('is green, green, then "already boarded" for P 30 times, Q, and P 10 s later', async () => {
    const { phone } = await openScan();

    for (const pass of Array(30).fill(passOf(OMAR))) {
      await showToCamera(pass);
      await passTime(33);
    }
    await scan(SALMA);
    await passTime(10 * SECOND);
    await scan(OMAR);

    expect(phone.haptics.felt).toEqual(['accept', 'accept', 'refuse']);
    expect(screen.getByText('Already boarded at 06:45')).toBeOnTheScreen();
  });
});

describe('a pass that is not on the roster', () => {
  test('is put to the server when online', async () => {
    const { server } = await openScan([OMAR]);
    answerScans(server, { result: 'boarded', boardedAt: AT_06_40, riderName: 'Salma Nour' });

    await scan(SALMA);

    expect(await screen.findByLabelText('Boarded. Salma Nour')).toBeOnTheScreen();
  });

  test("gets the phone's own verdict when the server says nothing for three seconds", async () => {
    const { server } = await openScan([OMAR]);
    server.hang(BOARDINGS);
    await scan(SALMA);
    expect(screen.getByText('Checking…')).toBeOnTheScreen();

    await passTime(3 * SECOND);

    expect(screen.getByText('Wrong line')).toBeOnTheScreen();
  });

  test('is refused offline with the time of the list, and is not queued', async () => {
    await loseSignal(await openScan([OMAR]));

    await scan(SALMA);

    expect(screen.getByText("Not on this line's list, saved at 06:45")).toBeOnTheScreen();
    expect(screen.queryByText(/waiting to sync/)).not.toBeOnTheScreen();
  });
});

describe('the camera', () => {
  const denyCamera = async () => {
    const { phone } = await startTripWith();
    phone.scanner.answerToPrompt = { granted: false, canAskAgain: false };
    await press('Scan');
    await screen.findByText('Scanning needs the camera');
    return phone;
  };

  test('has a torch', async () => {
    await openScan();

    await press('Turn torch on');

    expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', true);
  });

  test("offers the phone's settings when it is denied", async () => {
    const phone = await denyCamera();

    await press('Open settings');

    expect(phone.system.openSettings).toHaveBeenCalled();
  });

  test('opens on the way back from allowing it in the settings', async () => {
    const phone = await denyCamera();
    await leaveApp(phone);
    phone.scanner.permission = { granted: true };

    await returnToApp(phone);

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  test('says so when it does not start', async () => {
    await openScan();

    fireEvent(screen.getByTestId('camera'), 'error');

    expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
  });

  test('is released while another screen covers it', async () => {
    await openScan();

    await press('Trip roster');

    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
  });

  test('closes when a trip with no signal has ended itself', async () => {
    await loseSignal(await openScan());

    jest.setSystemTime(Date.now() + DAY);
    await passTime(MINUTE);

    expect(screen.getByText('This trip is not running')).toBeOnTheScreen();
  });

  test('closes when someone else ends the trip', async () => {
    const { changeTrip } = await openScan();

    changeTrip({ status: 'ended' });
    await passTime(MINUTE);

    expect(screen.getByText('This trip is not running')).toBeOnTheScreen();
  });
});
