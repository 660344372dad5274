import { act, fireEvent, screen } from '@testing-library/react-native';

import { choose, launch, pickDate, pickTime, press, select, type } from './support/actions';
import { fakeWorld, loseSignal, passTime } from './support/fakeWorld';
import { aDeletionRequest, aSupervisor, STOPS } from '../../dev/fakeServer/records';
import { SECOND } from '../../domain/time';

const openAdmin = async (...rows) => {
  const world = await fakeWorld({ user: { role: 'admin' } });
  await launch(world.phone);
  for (const row of ['Admin', ...rows]) await press(row);
  return world;
};

const bodiesSentTo = (server, route) => server.requestsTo(route).map(({ body }) => body);

test('sends a new line again under the same id after a failure', async () => {
  const { server } = await openAdmin('Add line');
  server.refuse('POST /admin/lines', 500, 'server_error');
  await type('Line name', 'Haram');
  await type('Line number', '٤');
  await select('Governorate', 'Giza');

  await press('Save');
  await press('Save');

  const [first, second] = bodiesSentTo(server, 'POST /admin/lines');
  expect(first).toMatchObject({ id: expect.any(String), name: 'Haram', number: 4 });
  expect(second).toEqual(first);
});

test('keeps a correction made after a try whose reply may have been lost', async () => {
  const { server } = await openAdmin('Maadi', 'Plans', 'Add plan');
  server.refuse('POST /admin/lines/:id/plans', 500, 'server_error');
  await type('Length in days', '30');
  await type('Price', '90');
  await press('Save');
  server.answerAsUsual('POST /admin/lines/:id/plans');

  await type('Price', '900');
  await press('Save');

  expect(bodiesSentTo(server, 'PATCH /admin/plans/:id')).toMatchObject([{ price: 900 }]);
});

test('stays on the list when a slow save ends after its form was left', async () => {
  const { server } = await openAdmin('Maadi', 'Stops', 'Basateen');
  server.delay('PATCH /admin/stops/:id', 5 * SECOND, STOPS[1]);
  await press('Save');
  await press('Back');

  await passTime(5 * SECOND);

  expect(screen.getByRole('button', { name: 'Add stop' })).toBeOnTheScreen();
});

test('says that a save failed after its form was left', async () => {
  const { server } = await openAdmin('Maadi', 'Stops', 'Basateen');
  server.hang('PATCH /admin/stops/:id');
  await press('Save');
  await press('Back');

  await passTime(15 * SECOND);

  expect(screen.getByText(/The server did not answer/)).toBeOnTheScreen();
});

test('keeps a screen reader from what is behind a dialog', async () => {
  await openAdmin('Maadi');

  await press('Delete line');

  expect(screen.queryByRole('button', { name: 'Make inactive' })).not.toBeOnTheScreen();
});

test('asks before leaving a form with typing in it', async () => {
  await openAdmin('Add line');
  await type('Line name', 'Haram');

  await press('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('deletes nothing until it is confirmed', async () => {
  const { server } = await openAdmin('Maadi');

  await press('Delete line');

  expect(screen.getByText('Delete Maadi?')).toBeOnTheScreen();
  expect(server.requestsTo('DELETE /admin/lines/:id')).toEqual([]);
});

test('gives the reason and the count when a line is in use', async () => {
  const { server } = await openAdmin('Maadi', 'Delete line');
  server.refuse('DELETE /admin/lines/:id', 409, 'in_use', { usedBy: 'subscriptions', count: 12 });

  await press('Delete');

  expect(screen.getByText('It cannot be deleted: 12 subscriptions use it.')).toBeOnTheScreen();
});

test('places a stop where the map is tapped', async () => {
  const { server } = await openAdmin('Maadi', 'Stops', 'Basateen');

  await act(async () =>
    fireEvent(screen.getByTestId('place-map'), 'pick', { lat: 29.9, lng: 31.3 })
  );
  await press('Save');

  expect(bodiesSentTo(server, 'PATCH /admin/stops/:id')).toMatchObject([{ lat: 29.9, lng: 31.3 }]);
});

test('says what coordinates look like when it cannot read them', async () => {
  await openAdmin('Maadi', 'Stops', 'Basateen');

  await type('Coordinates', 'near the metro');
  await press('Save');

  expect(screen.getByText(/Enter a latitude and a longitude/)).toBeOnTheScreen();
});

test('moves a stop earlier', async () => {
  const { server } = await openAdmin('Maadi', 'Stops');

  await press('Move Corniche earlier');

  const stopIds = [0, 2, 1, 3].map((index) => STOPS[index].id);
  expect(bodiesSentTo(server, 'PUT /admin/lines/:id/stop-order')).toEqual([{ stopIds }]);
});

test("leaves a deleted stop's form without asking about its typing", async () => {
  await openAdmin('Maadi', 'Stops', 'Basateen');
  await type('Stop name', 'Basa');

  await press('Delete stop');
  await press('Delete');

  expect(screen.getByRole('button', { name: 'Add stop' })).toBeOnTheScreen();
});

test('repeats trips from Sunday to Thursday to begin with', async () => {
  const { server } = await openAdmin('Maadi', 'Trips', 'Add trips');
  await pickTime('Departure time', '07:30');
  await pickDate('Last day', '2027-05-27');

  await press('Add trips');

  const repeat = { weekdays: [0, 1, 2, 3, 4], until: '2027-05-27' };
  expect(bodiesSentTo(server, 'POST /admin/lines/:id/trips')).toEqual([
    { date: '2027-02-07', departAt: '07:30', repeat },
  ]);
});

test('adds one trip with no last day', async () => {
  const { server } = await openAdmin('Maadi', 'Trips', 'Add trips');
  await choose('One trip');
  await pickTime('Departure time', '07:30');

  await press('Add trips');

  expect(bodiesSentTo(server, 'POST /admin/lines/:id/trips')).toEqual([
    { date: '2027-02-07', departAt: '07:30' },
  ]);
});

test('deletes a trip and the later ones at its time', async () => {
  const { server } = await openAdmin('Maadi', 'Trips', 'Sunday 7 February');

  await press('Delete this and later trips');
  await press('Delete');

  expect(server.requestsTo('DELETE /admin/trips/:id')).toMatchObject([
    { query: { andLater: 'true' } },
  ]);
});

test('removes a supervisor from a line', async () => {
  const { server } = await openAdmin('Maadi', 'Supervisors', 'Remove');

  await press('Remove');

  expect(server.requestsTo('DELETE /admin/lines/:id/supervisors/:userId')).toMatchObject([
    { params: { userId: aSupervisor().id } },
  ]);
});

test('lists a deletion request with its due date', async () => {
  await openAdmin('Deletion requests');

  expect(await screen.findByText(/Due 9 March 2027/)).toBeOnTheScreen();
});

test('erases an account ahead of its due date', async () => {
  const { server } = await openAdmin('Deletion requests', 'Erase now');

  await press('Erase now');

  expect(server.requestsTo('POST /admin/deletion-requests/:id/erase')).toMatchObject([
    { params: { id: aDeletionRequest().id } },
  ]);
});

test('disables deleting while offline', async () => {
  const world = await openAdmin('Maadi');
  await screen.findByText('Delete line');

  await loseSignal(world);

  expect(screen.getByRole('button', { name: 'Delete line' })).toBeDisabled();
});
