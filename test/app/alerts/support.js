import { act } from '@testing-library/react-native';

import { createFakePushGateway } from '../../../dev/fakeServer/createFakePushGateway';
import { launch } from '../support/actions';
import { fakeWorld, passTime } from '../support/fakeWorld';
import { createFakeNotifications } from '../support/phone/notifications';

/** Starts the app on a phone that has the fake PushGateway. */
export const launchWithFakeGateway = async ({ permission = 'allowed', ...options } = {}) => {
  const { phone, server } = await fakeWorld(options);
  const pushGateway = createFakePushGateway(server);
  phone.notifications = createFakeNotifications(phone, pushGateway);
  phone.notifications.permission = permission;
  await launch(phone);
  await passTime(1);
  return { phone, server, pushGateway };
};

export const notify = ({ pushGateway, server }, { body = 'Some news.', ...details } = {}) =>
  act(() => pushGateway.send([server.user.id], 'A title', body, details));

export const pushAlert = (server, item) => act(async () => server.push('inbox:added', item));
