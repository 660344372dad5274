import pLimit from 'p-limit';

import { tooManyRequests } from '../http/Refusal.js';

// Several seconds of work. The app would have given up on anything further back.
export const MAX_WAITING_HASHES = 500;
const RETRY_IN_SECONDS = 5;

// More hashes at once would take the processor from position delivery.
const twoAtATime = pLimit(2);

export const inHashQueue = async (work) => {
  if (twoAtATime.pendingCount >= MAX_WAITING_HASHES) throw tooManyRequests(RETRY_IN_SECONDS);
  return twoAtATime(work);
};
