import { accountRequests } from './accountRequests.js';
import { adminRequests } from './adminRequests.js';
import { riderRequests } from './riderRequests.js';
import { staffRequests } from './staffRequests.js';
import { routes } from '../../../server/routes.js';
import { visitor } from '../server.js';

export const ROUTES = routes.map(({ route }) => route);

const requests = { ...accountRequests, ...riderRequests, ...staffRequests, ...adminRequests };

/**
 * A `{ by, params, query, body }` that the route accepts. Whatever it would use up is made for it,
 * so that the scene serves any number of requests.
 */
export const validRequest = async (route, scene) => {
  if (!requests[route]) throw new Error(`Add a request for ${route} in test/support/everyRoute/.`);
  return { route, by: visitor, ...(await requests[route](scene)) };
};

const addressOf = ({ route, params, query }) => {
  const fill = (_, name) => encodeURIComponent(params[name].toWellFormed());
  return `${route.replace(/:(\w+)/g, fill)}?${new URLSearchParams(query)}`;
};

export const send = async (request) => {
  const { by, body, toForm } = request;
  return by.attempt(addressOf(request), toForm ? await toForm(body) : body);
};
