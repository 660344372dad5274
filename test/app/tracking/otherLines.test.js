import { screen } from '@testing-library/react-native';

import { A } from './support/trips';
import { openTrackBus } from './support/watching';
import { aLine, GIZA, idNumber, listOf, STOPS } from '../../../dev/fakeServer/records';
import { press, type } from '../support/actions';
import { fakeWorld } from '../support/fakeWorld';

const DOKKI = aLine({
  id: idNumber(30),
  name: 'Dokki',
  number: 12,
  governorateId: GIZA.id,
  running: true,
});
const OPERA = { ...A, id: idNumber(31), lineId: DOKKI.id, name: 'Opera' };

const worldWithTwoLines = async () => {
  const { phone, server } = await fakeWorld();
  const isDokki = ({ params }) => params.id === DOKKI.id;
  server.answer('GET /lines', listOf([aLine(), DOKKI]));
  server.answer('GET /lines/:id', (request) => (isDokki(request) ? DOKKI : aLine()));
  server.answer('GET /lines/:id/stops', (request) => listOf(isDokki(request) ? [OPERA] : STOPS));
  return { phone, server };
};

const openPicker = async () => {
  const world = await worldWithTwoLines();
  await openTrackBus(world.phone);
  await press('Maadi. Change line');
  return world;
};

describe('the line picker', () => {
  test('shows which lines are running', async () => {
    await openPicker();

    expect(await screen.findByRole('button', { name: 'Running now' })).toHaveTextContent(/Dokki/);
  });

  test('finds a line by its number in Arabic digits', async () => {
    await openPicker();

    await type('Search by name or number', '١٢');

    expect(screen.getByText('Dokki')).toBeOnTheScreen();
    expect(screen.queryByText('Maadi')).not.toBeOnTheScreen();
  });

  test('follows a line of another governorate with no subscription to it', async () => {
    const { server } = await openPicker();

    await press('Dokki');

    expect(await screen.findByText('Opera')).toBeOnTheScreen();
    expect(server.openSockets()[0].watchedLines).toContain(DOKKI.id);
  });
});

describe('favourites', () => {
  test('a starred line is a chip after a restart', async () => {
    const { phone } = await openPicker();
    await press('Add Dokki to favourites');
    screen.unmount();
    await openTrackBus(phone);

    await press('Dokki');

    expect(await screen.findByLabelText('Dokki. Change line')).toBeOnTheScreen();
  });

  test("a starred stop's chip leads back to it from another line", async () => {
    await openPicker();
    await press('Dokki');
    await press('Add Opera to favourites');
    await press('Maadi');

    await press('Opera');

    expect(await screen.findByRole('heading', { name: 'Opera' })).toBeOnTheScreen();
  });

  test('a second press takes the star off', async () => {
    await openPicker();
    await press('Add Dokki to favourites');

    await press('Remove Dokki from favourites');

    expect(screen.getByLabelText('Add Dokki to favourites')).toBeOnTheScreen();
  });
});

describe('with no line chosen', () => {
  test("a rider with no subscription starts at their governorate's line and its campus stop", async () => {
    const { phone, server } = await worldWithTwoLines();
    server.answer('GET /subscriptions', listOf([]));

    await openTrackBus(phone, 'Follow a line');

    expect(await screen.findByRole('heading', { name: 'Delta Gate' })).toBeOnTheScreen();
  });

  test('an organization with no lines says so', async () => {
    const { phone, server } = await fakeWorld();
    server.answer('GET /subscriptions', listOf([]));
    server.answer('GET /lines', listOf([]));

    await openTrackBus(phone, 'Follow a line');

    expect(await screen.findByText('No lines to follow yet')).toBeOnTheScreen();
  });
});
