import { invalidInput, Refusal, unavailable } from './Refusal.js';
import { describeError } from '../logging.js';

const NETWORK_FAULTS = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];
// pg gives these errors no code.
const LOST_CONNECTION = /^Connection terminated|when trying to connect$|is not queryable$/;

const isDatabaseDown = (error) =>
  error.severity === 'FATAL' ||
  NETWORK_FAULTS.includes(error.code) ||
  LOST_CONNECTION.test(error.message);

/** What a request or a socket is told about an error. A fault of the server's own is logged. */
export const refusalFor = (error, logger, route) => {
  if (error instanceof Refusal) return error;
  if (error.status === 413) return new Refusal(413, 'too_large', 'The request is too large.');
  // Express gives a 4xx status to an address or a body that it can't read.
  if (error.status < 500) return invalidInput({ body: 'unreadable' });

  logger.error({ error: describeError(error), route }, 'Request failed');
  if (isDatabaseDown(error)) return unavailable();
  return new Refusal(500, 'server_error', 'Something went wrong. Try again.');
};
