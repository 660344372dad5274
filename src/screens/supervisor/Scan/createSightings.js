import { SECOND } from '../../../../domain/time';

const OUT_OF_VIEW_AFTER = 3 * SECOND;

/** The camera reports a code many times a second. It counts again only after it has left the view. */
export const createSightings = () => {
  const lastSeenAt = new Map();

  return {
    isNew: (code, now) => now - (lastSeenAt.get(code) ?? -Infinity) > OUT_OF_VIEW_AFTER,
    note: (code, now) => lastSeenAt.set(code, now),
  };
};
