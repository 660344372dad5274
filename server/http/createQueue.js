import pLimit from 'p-limit';

import { tooManyRequests } from './Refusal.js';

const RETRY_IN_SECONDS = 5;

/** Gives a function that runs work when its turn comes, or refuses at once if too much waits. */
export const createQueue = ({ atOnce, maxWaiting }) => {
  const queue = pLimit(atOnce);
  return async (work) => {
    if (queue.pendingCount >= maxWaiting) throw tooManyRequests(RETRY_IN_SECONDS);
    return queue(work);
  };
};
