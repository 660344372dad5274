import express from 'express';

import { notFound } from './Refusal.js';
import { checkInput } from './checkInput.js';
import { MAX_JSON_BYTES } from '../../domain/limits.js';
import { id } from '../../domain/schemas/fields.js';

// Whatever its Content-Type: left unread, a body would pass for a change of nothing.
const readJson = express.json({ limit: MAX_JSON_BYTES, type: () => true });

const checkIds = (params) => {
  const ids = {};
  for (const [name, value] of Object.entries(params)) {
    const { success, data } = id.safeParse(value);
    if (!success) throw notFound('record');
    ids[name] = data;
  }
  return ids;
};

const admit = (access, services) => async (request, response, next) => {
  const token = request.get('Authorization')?.replace(/^Bearer /i, '');
  const caller = await access({ token, address: request.ip }, services);
  if (caller.user) await services.rateLimits.callsByUser.spend(caller.user.id);
  response.locals.caller = caller;
  next();
};

const answer = (route, services) => async (request, response) => {
  const call = {
    ...response.locals.caller,
    params: checkIds(request.params),
    query: route.query && checkInput(route.query, request.query),
    body: route.body && checkInput(route.body, request.body ?? {}),
    file: request.file,
  };
  const result = await route.handle(call, services);

  if (result === undefined) response.sendStatus(204);
  else response.type(route.contentType ?? 'json').send(result);
};

/**
 * A route is `{ route: 'GET /lines/:id', access, handle }`, with `query` and `body` schemas where
 * it takes them. `access` refuses or names the caller before any body is read. `handle` gets the
 * caller and the checked input, and returns the reply, or nothing for a 204.
 */
export const createRouter = (routes, services) => {
  const router = express.Router();
  for (const route of routes) {
    const [method, path] = route.route.split(' ');
    router[method.toLowerCase()](
      path,
      admit(route.access, services),
      route.readBody ?? readJson,
      answer(route, services)
    );
  }
  return router;
};
