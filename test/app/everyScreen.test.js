import { screen } from '@testing-library/react-native';

import { launch, press } from './support/actions';
import { fakeWorld, passTime } from './support/fakeWorld';
import { aRunningStaffTrip, listOf } from '../../dev/fakeServer/records';
import { SECOND } from '../../domain/time';
import i18n from '../../src/i18n';

const t = i18n.getFixedT('ar');

/** Opens the app in Arabic and presses each button, named by its string's key or by a pattern. */
const follow = async (buttons, { role = 'rider', answers = {} } = {}) => {
  const { phone, server } = await fakeWorld({ user: { role }, language: 'ar' });
  for (const [route, body] of Object.entries(answers)) server.answer(route, body);
  await launch(phone);
  for (const button of buttons) await press(button instanceof RegExp ? button : t(button));
  await passTime(SECOND);
};

const heading = (key) => screen.getByRole('heading', { name: t(key) });

test.each([
  ['rider.boardingPass', ['rider.boardingPass']],
  ['tracking.chooseLine', ['rider.trackBus', 'tracking.allLines']],
  ['alerts.title', ['alerts.title']],
  ['rider.uploadReceipt', ['rider.subscriptions', 'rider.renew']],
  ['settings.privacy', ['common.settings', 'settings.privacy']],
])('a subscribed rider finds the way to %s', async (title, buttons) => {
  await follow(buttons);

  expect(heading(title)).toBeOnTheScreen();
});

test('a new rider finds the way to Subscribe', async () => {
  const answers = { 'GET /subscriptions': listOf([]) };

  await follow(['rider.browseLines', /Maadi/, 'rider.subscribe'], { answers });

  expect(heading('rider.subscribeTitle')).toBeOnTheScreen();
});

test.each([
  ['scanning.scan', ['trips.scan']],
  ['scanning.roster', ['trips.roster']],
  ['trips.postUpdate', ['trips.postUpdate']],
  ['scanning.rejectTitle', ['scanning.reviewReceipts', /Omar Fathy/, 'scanning.reject']],
])('a supervisor on a trip finds the way to %s', async (title, buttons) => {
  const answers = { 'GET /trips/today': listOf([aRunningStaffTrip()]) };

  await follow(buttons, { role: 'supervisor', answers });

  expect(heading(title)).toBeOnTheScreen();
});

test.each([
  ['admin.paymentNote', ['admin.paymentNote']],
  ['admin.deletionRequests', ['admin.deletionRequests']],
  ['admin.newLine', ['admin.addLine']],
  ['admin.newStop', [/Maadi/, 'admin.stops', 'admin.addStop']],
  ['admin.newPlan', [/Maadi/, 'admin.plans', 'admin.addPlan']],
  ['admin.newTrips', [/Maadi/, 'admin.trips', 'admin.addTrips']],
  ['admin.editTrip', [/Maadi/, 'admin.trips', /07:00/]],
  ['admin.newSupervisor', [/Maadi/, 'admin.supervisors', 'admin.addSupervisor']],
])('an admin finds the way to %s', async (title, buttons) => {
  await follow(['admin.title', ...buttons], { role: 'admin' });

  expect(heading(title)).toBeOnTheScreen();
});
