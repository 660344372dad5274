import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { tooManyRequests } from './Refusal.js';
import { HOUR, MINUTE, SECOND } from '../../domain/time.js';

const allow = (points, period) => ({ points, duration: period / SECOND });

// The limits by address are loose because a whole campus shares one.
export const RATES = {
  wrongPasswordsByPhone: allow(10, 15 * MINUTE),
  signInsByAddress: allow(30_000, 15 * MINUTE),
  resetRequestsByAddress: allow(1000, HOUR),
  receiptsByUser: allow(200, HOUR),
  callsByUser: allow(6000, MINUTE),
};

const spend = async (limiter, key) => {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw tooManyRequests(Math.ceil(rejection.msBeforeNext / SECOND));
  }
};

export const createRateLimits = ({ pool, tokens }) => {
  const acrossProcesses = (name) => {
    const limiter = new RateLimiterPostgres({
      ...RATES[name],
      keyPrefix: name,
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
    });
    // Hashed, so that the table holds no phone number or address.
    const keyOf = (subject) => tokens.keyedHash('rate-limit', String(subject));
    return {
      spend: (subject) => spend(limiter, keyOf(subject)),
      refund: (subject) => limiter.reward(keyOf(subject)),
      clear: (subject) => limiter.delete(keyOf(subject)),
    };
  };

  const inThisProcess = (name) => {
    const limiter = new RateLimiterMemory(RATES[name]);
    return { spend: (subject) => spend(limiter, subject) };
  };

  return {
    wrongPasswordsByPhone: acrossProcesses('wrongPasswordsByPhone'),
    signInsByAddress: acrossProcesses('signInsByAddress'),
    resetRequestsByAddress: acrossProcesses('resetRequestsByAddress'),
    receiptsByUser: acrossProcesses('receiptsByUser'),
    callsByUser: inThisProcess('callsByUser'),
  };
};
