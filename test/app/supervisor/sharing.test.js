import { screen } from '@testing-library/react-native';

import {
  COLLEAGUE,
  endTrip,
  killAndReopen,
  onTrip,
  openToday,
  POSITION,
  reportFix,
  tripAt,
} from './supervisorWorld';
import { aRunningStaffTrip, aStaffTrip } from '../../../dev/fakeServer/records';
import { HOUR, MINUTE, SECOND } from '../../../domain/time';
import { at } from '../../support/clock';
import { leaveApp, press, returnToApp } from '../support/actions';
import { loseSignal, passTime, regainSignal } from '../support/fakeWorld';
import { signOut } from '../support/signInActions';

const END = 'POST /trips/:id/end';

describe('Starting', () => {
  test('says that riders can see the bus, and when it was last sent', async () => {
    const { phone } = await onTrip();

    await reportFix(phone);
    await passTime(13 * SECOND);

    expect(screen.getByText('Riders can see the bus')).toBeOnTheScreen();
    expect(screen.getByText(/Last sent 1[23] s ago/)).toBeOnTheScreen();
  });

  test("words the service's notice in the user's language", async () => {
    const { phone } = await onTrip({ language: 'ar' });

    expect(phone.location.notice.title).toBe('تجري مشاركة موقع الحافلة');
  });

  test('shares even if the phone is pocketed before the server answers', async () => {
    const { phone, server, changeTrip } = await openToday();
    server.delay('POST /trips/:id/start', 5 * SECOND, aRunningStaffTrip({ sharingToken: 'late' }));
    await press('Start trip');
    changeTrip(aRunningStaffTrip());

    await leaveApp(phone);
    await reportFix(phone);
    await passTime(5 * SECOND);
    await reportFix(phone);

    expect(server.requestsTo(POSITION)).toMatchObject([{ token: 'late' }]);
  });

  test('says why a start was refused, and leaves location off', async () => {
    const { phone, server } = await openToday();
    server.refuse('POST /trips/:id/start', 409, 'line_has_no_stops');

    await press('Start trip');

    expect(await screen.findByText('The line needs at least two stops first.')).toBeOnTheScreen();
    expect(phone.location.isUpdating).toBe(false);
  });

  test('keeps sending from a locked phone whose access token has expired', async () => {
    const { phone, server } = await onTrip();
    await leaveApp(phone);
    const refreshesBefore = server.requestsTo('POST /auth/refresh');

    jest.setSystemTime(Date.now() + HOUR);
    await reportFix(phone);

    expect(server.requestsTo(POSITION)).toMatchObject([{ token: `sharing-${aStaffTrip().id}` }]);
    expect(server.requestsTo('POST /auth/refresh')).toEqual(refreshesBefore);
  });

  test('resumes after a restart without asking again', async () => {
    const { phone, server } = await onTrip();

    await killAndReopen(phone);
    await reportFix(phone);

    expect(server.requestsTo(POSITION)).toHaveLength(1);
    expect(phone.location.askPermission).toHaveBeenCalledTimes(1);
  });
});

describe("When riders can't see the bus", () => {
  test.each([
    ['notAllowed', 'Allow location'],
    ['blocked', 'Open settings'],
    ['approximate', 'Open settings'],
    ['turnedOff', 'Turn on location'],
  ])('with location %s, the trip runs and offers "%s"', async (problem, remedy) => {
    await onTrip({ problem });

    expect(screen.getByText("Riders can't see the bus")).toBeOnTheScreen();
    expect(screen.getByText(remedy)).toBeOnTheScreen();
  });

  test('shares once location is allowed from the card', async () => {
    const { phone } = await onTrip({ problem: 'notAllowed' });
    phone.location.problemOnceAsked = null;

    await press('Allow location');

    expect(phone.location.isUpdating).toBe(true);
  });

  test("shares on coming back from the phone's settings", async () => {
    const { phone } = await onTrip({ problem: 'blocked' });

    await leaveApp(phone);
    phone.location.problem = null;
    await returnToApp(phone);

    expect(phone.location.isUpdating).toBe(true);
  });

  test('notices location being switched off while the app is open', async () => {
    const { phone } = await onTrip();

    phone.location.problem = 'turnedOff';
    await passTime(5 * SECOND);

    expect(screen.getByText(/Location is off on this phone/)).toBeOnTheScreen();
  });

  test('warns by itself when fixes stop coming', async () => {
    const { phone } = await onTrip();
    await reportFix(phone);

    jest.setSystemTime(Date.now() + 2 * MINUTE);
    await passTime(2 * SECOND);

    expect(screen.getByText(/Keep the phone near a window/)).toBeOnTheScreen();
  });
});

describe('Ending', () => {
  test('stops sharing at once with no signal, and stays stopped after a restart', async () => {
    const world = await onTrip();
    await passTime(2 * SECOND);
    await loseSignal(world);

    await endTrip();
    expect(world.phone.location.isUpdating).toBe(false);
    await killAndReopen(world.phone);

    expect(await screen.findByText(/07:00 · Ended/)).toBeOnTheScreen();
    expect(world.phone.location.isUpdating).toBe(false);
  });

  test('tells the server when the signal is back, even after a restart', async () => {
    const world = await onTrip();
    await loseSignal(world);
    await endTrip();
    await killAndReopen(world.phone);

    await regainSignal(world);

    expect(await screen.findByText('07:00 · Ended')).toBeOnTheScreen();
    expect(world.server.requestsTo(END)).toHaveLength(1);
  });

  test.each([
    ['tries again when the server fails', 503, 'unavailable', 2],
    ['gives up when the trip was cancelled meanwhile', 409, 'trip_over', 1],
  ])('%s', async (name, status, code, tries) => {
    const { server } = await onTrip();
    server.refuse(END, status, code);

    await endTrip();
    await passTime(20 * SECOND);

    expect(server.requestsTo(END)).toHaveLength(tries);
  });

  test('stays stopped after a restart when someone else has ended the trip', async () => {
    const { phone, changeTrip } = await onTrip();
    await passTime(10 * SECOND);
    changeTrip({ status: 'ended' });

    await killAndReopen(phone);

    expect(await screen.findByText('07:00 · Ended')).toBeOnTheScreen();
    expect(phone.location.isUpdating).toBe(false);
  });

  test('ends a forgotten trip with no signal', async () => {
    const world = await onTrip();
    await loseSignal(world);

    jest.setSystemTime(Date.parse(aRunningStaffTrip().endsBy));
    await passTime(MINUTE);

    expect(screen.getByText('07:00 · Ended')).toBeOnTheScreen();
    expect(world.phone.location.isUpdating).toBe(false);
  });

  test('goes on past its first end when the trip was put off', async () => {
    const world = await onTrip();
    world.changeTrip({ endsBy: at('12:00').toISOString() });
    await passTime(31 * SECOND);
    await loseSignal(world);

    jest.setSystemTime(at('11:00'));
    await reportFix(world.phone);

    expect(world.phone.location.isUpdating).toBe(true);
  });

  test('stops sharing at sign-out', async () => {
    const { phone } = await onTrip();

    await signOut();

    expect(phone.location.isUpdating).toBe(false);
  });
});

describe('One phone, one trip', () => {
  test('takes over from a colleague', async () => {
    const { phone, server } = await openToday({
      trips: [aRunningStaffTrip({ sharedBy: COLLEAGUE })],
    });

    await press('Share from this phone');
    await press('Take over');
    await reportFix(phone);

    expect(server.requestsTo(POSITION)).toHaveLength(1);
  });

  test('stops, and says who has taken over', async () => {
    const { phone, server, changeTrip } = await onTrip();
    changeTrip({ sharedBy: COLLEAGUE, busUpdatedAt: server.now().toISOString() });
    server.refuse(POSITION, 409, 'sharing_taken_over');

    await reportFix(phone);

    expect(await screen.findByText('Karim Nabil is sharing its position.')).toBeOnTheScreen();
    expect(phone.location.isUpdating).toBe(false);
  });

  test('ends the first trip when a second is started, after asking', async () => {
    const [second, first] = [tripAt('07:00'), tripAt('07:30')];
    const { phone, server } = await onTrip({ trips: [second, first] });

    await press('Start trip');
    await press('End it and go on');
    await reportFix(phone);

    expect(server.requestsTo(END)).toMatchObject([{ params: { id: first.id } }]);
    expect(server.requestsTo(POSITION)).toMatchObject([{ params: { id: second.id } }]);
  });

  test('keeps the first trip if the second is refused', async () => {
    const { phone, server } = await onTrip({ trips: [tripAt('07:00'), tripAt('07:30')] });
    server.refuse('POST /trips/:id/start', 409, 'trip_over');

    await press('Start trip');
    await press('End it and go on');

    expect(server.requestsTo(END)).toEqual([]);
    expect(phone.location.isUpdating).toBe(true);
  });
});
