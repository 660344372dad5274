import { screen } from '@testing-library/react-native';

import { onTrip, openToday, supervisorWorld, tripAt } from './supervisorWorld';
import {
  aLine,
  aRunningStaffTrip,
  aStaffTrip,
  BADGE,
  idNumber,
  listOf,
} from '../../../dev/fakeServer/records';
import { SECOND } from '../../../domain/time';
import { at } from '../../support/clock';
import { launch, pickTime, press, select, type } from '../support/actions';
import { loseSignal, passTime } from '../support/fakeWorld';

const tripsOnLines = (count) =>
  Array.from({ length: count }, (_, index) => {
    const line = { ...BADGE, id: idNumber(1000 + index), name: `Route ${index}` };
    return aStaffTrip({ id: idNumber(2000 + index), lineId: line.id, line });
  });

const noticesOn = (server) => server.requestsTo('POST /notices').map(({ body }) => body);

describe("Today's trips", () => {
  test('lists the running trip first, then coming, missed and finished ones', async () => {
    const trips = [
      tripAt('03:00', { status: 'cancelled', cancelReason: 'Fog' }),
      tripAt('04:00'),
      tripAt('06:50'),
      aRunningStaffTrip(),
    ];

    await openToday({ trips });

    const times = await screen.findAllByText(/^\d\d:\d\d/);
    expect(times.map(({ props }) => props.children)).toEqual([
      '07:00',
      '06:50',
      '04:00',
      '03:00 · Cancelled · Fog',
    ]);
  });

  test("says that a trip is overdue, by the server's clock", async () => {
    const { phone, server } = await supervisorWorld({ now: at('06:06') });
    server.setTime(at('07:06'));

    await launch(phone);

    expect(await screen.findByText('Not started yet, was due 07:00')).toBeOnTheScreen();
  });

  test('asks before starting a trip that is hours away', async () => {
    const { server } = await openToday({ trips: [tripAt('15:00')] });

    await press('Start trip');

    expect(screen.getByText(/It is not due until 15:00/)).toBeOnTheScreen();
    expect(server.requestsTo('POST /trips/:id/start')).toEqual([]);
  });

  test('disables Start while offline', async () => {
    const world = await openToday();
    await screen.findByText('Start trip');

    await loseSignal(world);

    expect(screen.getByRole('button', { name: 'Start trip' })).toBeDisabled();
  });

  test("keeps an ended trip's roster within reach", async () => {
    await openToday({ trips: [aStaffTrip({ status: 'ended' })] });

    expect(await screen.findByRole('button', { name: 'Roster' })).toBeEnabled();
  });

  test('keeps the Admin row above all trips but the first', async () => {
    await openToday({ role: 'admin', trips: tripsOnLines(3) });
    await screen.findByText('Route 1');

    const texts = screen.getAllByText(/^(Route|Admin)/).map(({ props }) => props.children);

    expect(texts).toEqual(['Route 0', 'Admin', 'Route 1', 'Route 2']);
  });

  test("finds a line's trips among many", async () => {
    await openToday({ role: 'admin', trips: tripsOnLines(4) });

    await type('Find a line', 'route ٣');

    expect(screen.getByText('Route 3')).toBeOnTheScreen();
    expect(screen.queryByText('Route 2')).not.toBeOnTheScreen();
  });

  test('points an admin with no trips to the admin area', async () => {
    const { server } = await openToday({ role: 'admin', trips: [] });

    await press('Set up lines and trips');

    expect(server.requestsTo('GET /admin/lines')).toHaveLength(1);
  });

  test('shows a supervisor no way into the admin area', async () => {
    await openToday({ trips: [] });

    await screen.findByText('No trips today');

    expect(screen.queryByText(/^(Admin|Set up)/)).not.toBeOnTheScreen();
  });

  test("opens the rider's Home even when the trips did not load", async () => {
    const { phone, server } = await supervisorWorld();
    server.refuse('GET /trips/today', 500, 'server_error');
    await launch(phone);
    await screen.findByText('This did not load');

    await press('My rides');

    expect(await screen.findByText('Hello, Mona')).toBeOnTheScreen();
  });
});

describe('Post update', () => {
  const writeUpdate = async (text = 'Fog on the ring road.') => {
    await screen.findByText('07:00');
    await press('Post update');
    await type('Message', text);
  };

  test('sends a message and a new time for the trip that it was opened from', async () => {
    const { server } = await openToday();
    await writeUpdate('Fog.');
    await pickTime('New time (optional)', '07:20');

    await press('Send to riders');

    expect(await screen.findByText('Update sent')).toBeOnTheScreen();
    expect(noticesOn(server)).toMatchObject([
      { lineId: BADGE.id, tripId: aStaffTrip().id, text: 'Fog.', newTime: '07:20' },
    ]);
  });

  test('drops the trip and its new time when another line is chosen', async () => {
    const { server } = await openToday();
    const dokki = aLine({ id: idNumber(90), name: 'Dokki' });
    server.answer('GET /lines/supervised', listOf([aLine(), dokki]));
    await writeUpdate();
    await pickTime('New time (optional)', '07:20');

    await select('Line', /Dokki/);
    await press('Send to riders');

    expect(noticesOn(server)).toMatchObject([{ lineId: dokki.id, tripId: null, newTime: null }]);
  });

  test('reaches by search a line that is too far down to be listed', async () => {
    const { server } = await openToday();
    const lines = tripsOnLines(61).map(({ line }) => aLine(line));
    server.answer('GET /lines/supervised', listOf([aLine(), ...lines]));
    await writeUpdate();
    await press(/^Line/);
    await screen.findByText('Search to find the rest');

    await type('Search', 'Route 60');

    expect(screen.getByRole('radio', { name: /Route 60/ })).toBeOnTheScreen();
  });

  test('needs a message', async () => {
    await openToday();
    await writeUpdate('  ');

    await press('Send to riders');

    expect(screen.getByText('This is required.')).toBeOnTheScreen();
  });

  test('keeps its id when it is sent again, until it is edited', async () => {
    const { server } = await openToday();
    server.refuse('POST /notices', 500, 'server_error');
    await writeUpdate('Gate 2.');

    await press('Send to riders');
    await press('Send to riders');
    await type('Message', 'Gate 3.');
    await press('Send to riders');

    const [first, again, edited] = noticesOn(server);
    expect(again.id).toBe(first.id);
    expect(edited.id).not.toBe(first.id);
  });

  test('closes no other screen when a slow update is sent after its form was left', async () => {
    const { server } = await openToday();
    server.delay('POST /notices', 5 * SECOND);
    await writeUpdate();
    await press('Send to riders');
    await press('Back');
    await press('Roster');

    await passTime(5 * SECOND);

    expect(screen.getByText('Trip roster')).toBeOnTheScreen();
  });

  test('cancels a trip with a reason', async () => {
    await openToday();
    await writeUpdate();

    await press('Cancel trip');
    await type('Reason', 'The bus broke down');
    await press('Cancel trip');

    expect(await screen.findByText('07:00 · Cancelled · The bus broke down')).toBeOnTheScreen();
  });

  test('stops sharing a running trip that is cancelled', async () => {
    const { phone } = await onTrip();
    await writeUpdate();

    await press('Cancel trip');
    await press('Cancel trip');

    expect(phone.location.isUpdating).toBe(false);
  });

  test('can neither send nor cancel while offline', async () => {
    const world = await openToday();
    await writeUpdate();

    await loseSignal(world);

    expect(screen.getByRole('button', { name: 'Send to riders' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Cancel trip' })).toBeDisabled();
  });
});
