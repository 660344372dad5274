import { MINUTE } from '../../../domain/time.js';

/** A bus this near its first stop has not set off: it may wait across the yard. */
export const WAITING_RADIUS_M = 150;

export const dueToLeaveAt = ({ departsAt, stops }) =>
  departsAt + stops[0].scheduledOffsetMin * MINUTE;
