import { AxiosError } from 'axios';

import { createFakeSocket } from './createFakeSocket.js';
import { aUser } from './records.js';
import { usualAnswers } from './usualAnswers.js';
import { linkToServer } from '../../src/api/linkToServer.js';

class FakeRefusal extends Error {
  constructor(status, body) {
    super(body.code);
    Object.assign(this, { status, body });
  }
}

/** Throw it from an answer to refuse the request. */
export const refusal = (status, code, details) =>
  new FakeRefusal(status, { code, message: code, ...details });

const wait = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

const givingUp = ({ timeout, signal }) =>
  signal
    ? new Promise((resolve) => signal.addEventListener('abort', () => resolve()))
    : wait(timeout);

const patternOf = (route) => new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);

const readRequest = (routes, { method, url, params, data, headers }) => {
  const [path, search] = url.split('?');
  const address = `${method.toUpperCase()} ${path}`;
  const route = routes.find((candidate) => patternOf(candidate).test(address));
  if (!route) throw new Error(`The fake server has no route for ${address}`);
  return {
    route,
    params: { ...address.match(patternOf(route)).groups },
    query: { ...Object.fromEntries(new URLSearchParams(search)), ...params },
    body: typeof data === 'string' ? JSON.parse(data) : data,
    token: headers?.Authorization?.replace('Bearer ', ''),
  };
};

/** Answers the API from memory for screen tests. It holds no rule: a test says what it answers. */
export const createFakeServer = ({ user = aUser() } = {}) => {
  let clockOffset = 0;
  let isReachable = true;
  const now = () => new Date(Date.now() + clockOffset);
  const answers = usualAnswers({ user, now });
  const requests = [];
  const sockets = [];

  const replyTo = async (config) => {
    const request = readRequest(Object.keys(answers), config);
    requests.push(request);
    const answer = answers[request.route];
    try {
      return { status: 200, data: await (typeof answer === 'function' ? answer(request) : answer) };
    } catch (error) {
      if (!(error instanceof FakeRefusal)) throw error;
      return { status: error.status, data: error.body };
    }
  };

  const adapter = async (config) => {
    const reply = isReachable && (await Promise.race([replyTo(config), givingUp(config)]));
    if (!reply) throw new AxiosError('No answer', AxiosError.ERR_NETWORK, config);
    const response = { ...reply, headers: { 'server-time': now().toISOString() }, config };
    if (reply.status < 400) return response;
    throw new AxiosError('Refused', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  const createSocket = () => {
    const socket = createFakeSocket({
      isReachable: () => isReachable,
      watchLine: (lineId) => replyTo({ method: 'get', url: `/lines/${lineId}/live` }),
    });
    sockets.push(socket);
    return socket;
  };

  const answer = (route, bodyOrFunction) => {
    answers[route] = bodyOrFunction;
  };

  return {
    link: { ...linkToServer('https://mahatta.test', adapter), createSocket },
    user,
    now,
    setTime: (instant) => {
      clockOffset = instant - Date.now();
    },
    answer,
    answerAsUsual: (route) => answer(route, usualAnswers({ user, now })[route]),
    refuse: (route, status, code, details) =>
      answer(route, () => Promise.reject(refusal(status, code, details))),
    delay: (route, milliseconds, body) => answer(route, () => wait(milliseconds).then(() => body)),
    hang: (route) => answer(route, () => new Promise(() => {})),
    setReachable: (reachable) => {
      isReachable = reachable;
      sockets.forEach((socket) => socket.followSignal());
    },
    requestsTo: (route) => requests.filter((request) => request.route === route),
    openSockets: () => sockets.filter((socket) => socket.connected),
    push: (event, payload) => sockets.forEach((socket) => socket.receive(event, payload)),
  };
};
