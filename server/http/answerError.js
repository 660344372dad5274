import { invalidInput, Refusal, unavailable } from './Refusal.js';
import { describeError } from '../logging.js';

const toRefusal = (error) => {
  if (error instanceof Refusal) return error;
  if (error.status === 413) return new Refusal(413, 'too_large', 'The request is too large.');
  // Express gives a 4xx status to an address or a body that it can't read.
  if (error.status < 500) return invalidInput({ body: 'unreadable' });
  return null;
};

// pg gives these errors no code.
const LOST_CONNECTION = /^Connection terminated|when trying to connect$|is not queryable$/;

const isDatabaseDown = (error) =>
  error.severity === 'FATAL' ||
  ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'].includes(error.code) ||
  LOST_CONNECTION.test(error.message);

export const SERVER_ERROR = { code: 'server_error', message: 'Something went wrong. Try again.' };

export const answerError = (logger) => (error, request, response, _next) => {
  const refusal = toRefusal(error);
  if (refusal) {
    response.status(refusal.status).json(refusal.body);
    return;
  }
  logger.error({ error: describeError(error), route: request.route?.path }, 'Request failed');
  if (isDatabaseDown(error)) response.status(503).json(unavailable().body);
  else response.status(500).json(SERVER_ERROR);
};
