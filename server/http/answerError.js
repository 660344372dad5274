import { invalidInput, Refusal } from './Refusal.js';
import { describeError } from '../logging.js';

const toRefusal = (error) => {
  if (error instanceof Refusal) return error;
  if (error.status === 413) return new Refusal(413, 'too_large', 'The request is too large.');
  // Express gives a 4xx status to an address or a body that it can't read.
  if (error.status < 500) return invalidInput({ body: 'unreadable' });
  return null;
};

export const SERVER_ERROR = { code: 'server_error', message: 'Something went wrong. Try again.' };

export const answerError = (logger) => (error, request, response, _next) => {
  const refusal = toRefusal(error);
  if (refusal) {
    response.status(refusal.status).json(refusal.body);
    return;
  }
  logger.error({ error: describeError(error), route: request.route?.path }, 'Request failed');
  response.status(500).json(SERVER_ERROR);
};
