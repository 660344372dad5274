import { DAY, MINUTE } from '../../domain/time.js';

export const ACCESS_TOKEN_LIFE = 15 * MINUTE;

/** How long a session or a fingerprint credential lasts after its last use. */
export const UNUSED_LIFE = 180 * DAY;

/** A session that its phone has left behind may still be sharing a trip, and this outlasts one. */
export const LEFT_BEHIND_LIFE = DAY;
