import { SECOND } from './time.js';

export const SHARING_INTERVAL = 15 * SECOND;
export const STALE_AFTER = 120 * SECOND;
export const WORST_ACCURACY_M = 200;

export const isStale = (updatedAt, now) => new Date(now) - new Date(updatedAt) > STALE_AFTER;
