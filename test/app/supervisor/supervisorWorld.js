import { act, screen } from '@testing-library/react-native';

import { aRunningStaffTrip, aStaffTrip, idNumber, listOf } from '../../../dev/fakeServer/records';
import i18n from '../../../src/i18n';
import { at } from '../../support/clock';
import { launch, press, restart } from '../support/actions';
import { fakeWorld } from '../support/fakeWorld';

export const POSITION = 'PUT /trips/:id/position';
export const COLLEAGUE = { id: idNumber(25), name: 'Karim Nabil' };

export const tripAt = (departAt, changes) =>
  aStaffTrip({
    id: idNumber(`1${departAt.replace(':', '')}`),
    departAt,
    departsAt: at(departAt).toISOString(),
    ...changes,
  });

/** A supervisor's phone, and a server whose list of today's trips follows starts and ends. */
export const supervisorWorld = async ({
  trips = [aStaffTrip()],
  role = 'supervisor',
  ...options
} = {}) => {
  const world = await fakeWorld({ user: { role }, ...options });
  const { server } = world;
  const { status, endsBy, sharedBy } = aRunningStaffTrip();
  const tripsById = new Map(trips.map((trip) => [trip.id, trip]));

  const changeTrip = (changes, id = trips[0].id) => {
    tripsById.set(id, { ...tripsById.get(id), ...changes });
    return tripsById.get(id);
  };

  server.answer('GET /trips/today', () => listOf([...tripsById.values()]));
  server.answer('POST /trips/:id/start', ({ params }) => ({
    ...changeTrip({ status, endsBy, sharedBy }, params.id),
    sharingToken: `sharing-${params.id}`,
  }));
  server.answer('POST /trips/:id/end', ({ params }) => changeTrip({ status: 'ended' }, params.id));
  server.answer('POST /trips/:id/cancel', ({ params, body }) =>
    changeTrip({ status: 'cancelled', cancelReason: body.reason }, params.id)
  );
  return { ...world, changeTrip };
};

export const openToday = async (options) => {
  const world = await supervisorWorld(options);
  await launch(world.phone);
  return world;
};

/** The app just after Start. `problem` is what the phone's location has once it has been asked. */
export const onTrip = async ({ problem = null, ...options } = {}) => {
  const world = await openToday(options);
  world.phone.location.problemOnceAsked = problem;
  await press(i18n.t('trips.start'));
  await screen.findByText(i18n.t('trips.end'));
  return world;
};

export const endTrip = async () => {
  await press('End trip');
  await screen.findByText('End the 07:00 trip?');
  await press('End trip');
};

export const reportFix = (phone, fix = {}) => act(() => phone.location.report(fix));

export const killAndReopen = async (phone) => {
  phone.location.terminate();
  await restart(phone);
};
