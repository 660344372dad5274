import { screen } from '@testing-library/react-native';

import {
  answerScans,
  openScan,
  queueScans,
  ROSTER,
  scan,
  sentScans,
  startTripWith,
} from './atTheDoor';
import { manyRiders, OMAR, riderNumber, rosterOf, SALMA } from './riders';
import { STOPS } from '../../../dev/fakeServer/records';
import { MINUTE, SECOND } from '../../../domain/time';
import { at } from '../../support/clock';
import { openToday } from '../supervisor/supervisorWorld';
import { press, restart, type } from '../support/actions';
import { loseSignal, passTime, regainSignal } from '../support/fakeWorld';

// Jest lays nothing out, so FlashList is told the size of a small phone's screen and of a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 640 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 640 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 72 }),
}));

describe('the saved roster', () => {
  const scanAfterOfflineRestart = async (world, rider) => {
    await passTime(2 * SECOND);
    await loseSignal(world);
    await restart(world.phone);
    await press('Scan');
    await scan(rider);
  };

  test('is there from Start, before Scan was ever opened', async () => {
    const world = await startTripWith([OMAR]);

    await scanAfterOfflineRestart(world, OMAR);

    expect(screen.getByText('Boarded')).toBeOnTheScreen();
  });

  test('takes in a new rider within two minutes', async () => {
    const world = await startTripWith([OMAR]);
    world.server.answer(ROSTER, rosterOf([OMAR, SALMA]));

    await passTime(2 * MINUTE);

    await scanAfterOfflineRestart(world, SALMA);
    expect(screen.getByText('Boarded')).toBeOnTheScreen();
  });

  test('takes in a new rider as soon as the signal returns', async () => {
    const world = await startTripWith([OMAR]);
    await loseSignal(world);
    world.server.answer(ROSTER, rosterOf([OMAR, SALMA]));
    await passTime(10 * SECOND);

    await regainSignal(world);

    await scanAfterOfflineRestart(world, SALMA);
    expect(screen.getByText('Boarded')).toBeOnTheScreen();
  });
});

describe('Trip roster', () => {
  const textsMatching = (pattern) =>
    screen.getAllByText(pattern).map(({ props }) => props.children);

  test('lists riders under their stops, boarded or absent', async () => {
    const corniche = { pickupStopId: STOPS[2].id, pickupStopName: 'Corniche' };
    await startTripWith([
      { ...OMAR, boardedAt: at('06:40').toISOString() },
      { ...SALMA, ...corniche },
    ]);

    await press('Roster');

    await screen.findByText('Salma Nour');
    expect(textsMatching(/Basateen|Corniche|Omar|Salma|Boarded at|Absent/)).toEqual([
      'Basateen',
      'Omar Fathy',
      'Boarded at 06:40',
      'Corniche',
      'Salma Nour',
      'Absent',
    ]);
  });

  test('marks a rider whose scan still waits to sync', async () => {
    await queueScans([OMAR]);

    await press('Trip roster');

    expect(await screen.findByText('Boarded at 06:45')).toBeOnTheScreen();
  });

  test('finds a name by its everyday Arabic spelling, offline', async () => {
    await loseSignal(await openScan([OMAR, riderNumber(3, { name: 'فاطمة أحمد مصطفى' })]));
    await press('Search by name');

    await type('Search by name', 'فاطمه احمد مصطفي');

    expect(await screen.findByText('فاطمة أحمد مصطفى')).toBeOnTheScreen();
    expect(screen.queryByText('Omar Fathy')).not.toBeOnTheScreen();
  });

  test('boards a rider who has no pass to show', async () => {
    const { server } = await startTripWith();
    await press('Roster');

    await press('Board Salma Nour');
    await press('Board');

    expect(await screen.findByText('Boarded at 06:45')).toBeOnTheScreen();
    expect(sentScans(server)).toMatchObject([{ subscriptionId: SALMA.subscriptionId }]);
  });

  test("shows the server's refusal in the middle of a search", async () => {
    const { server } = await startTripWith();
    answerScans(server, { result: 'expired' });
    await press('Roster');
    await type('Search by name', 'salma');

    await press('Board Salma Nour');
    await press('Board');

    expect(await screen.findByText('Salma Nour: Expired')).toBeOnTheScreen();
  });

  test('boards nobody before the trip starts', async () => {
    await openToday();

    await press('Roster');

    await screen.findByText('Omar Fathy');
    expect(screen.queryByText('Board')).not.toBeOnTheScreen();
  });

  test('draws only the rows near the screen of a roster of 600', async () => {
    await startTripWith(manyRiders(600));

    await press('Roster');
    await passTime(SECOND);

    expect(screen.getByText('0 of 600 boarded')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Rider \d+$/).length).toBeLessThan(20);
  });
});
