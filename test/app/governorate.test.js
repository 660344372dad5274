import { screen } from '@testing-library/react-native';

import { choose, launch, press, restart, type } from './support/actions';
import { fakeWorld, loseSignal, passTime } from './support/fakeWorld';
import { GIZA } from '../../dev/fakeServer/records';
import { SECOND } from '../../domain/time';

const NEW_RIDER = { governorateId: null };

test("saves a new rider's governorate on their account", async () => {
  const { phone, server } = await fakeWorld({ user: NEW_RIDER });
  await launch(phone);

  await choose('Giza');
  await press('Save');

  expect(server.requestsTo('PATCH /account')).toMatchObject([{ body: { governorateId: GIZA.id } }]);
});

test('finds a governorate by a loose Arabic spelling, offline too', async () => {
  const world = await fakeWorld({ user: NEW_RIDER, language: 'ar' });
  await launch(world.phone);
  await passTime(2 * SECOND);
  await loseSignal(world);
  await restart(world.phone);

  await type('بحث', 'الجيزه');

  expect(screen.getByRole('radio')).toHaveTextContent(/الجيزة/);
});
