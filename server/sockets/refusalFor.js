import { Refusal } from '../http/Refusal.js';
import { SERVER_ERROR } from '../http/answerError.js';
import { describeError } from '../logging.js';

/** What a socket is told about an error. */
export const refusalFor = (error, logger) => {
  if (error instanceof Refusal) return error.body;
  logger.error({ error: describeError(error) }, 'Socket event failed');
  return SERVER_ERROR;
};
