import pLimit from 'p-limit';

import { tooManyRequests } from '../http/Refusal.js';

// More turns than hashes, so that no hash waits while a try is counted in the database.
export const TURNS_AT_ONCE = 4;
// Several seconds of work. The app would have given up on anything further back.
export const MAX_WAITING = 500;
const RETRY_IN_SECONDS = 5;

const queue = pLimit(TURNS_AT_ONCE);

/** Runs the work on one password when its turn comes, or refuses at once if too many wait. */
export const inPasswordQueue = async (work) => {
  if (queue.pendingCount >= MAX_WAITING) throw tooManyRequests(RETRY_IN_SECONDS);
  return queue(work);
};
