import { metresBetween, metresFromStretch } from './geometry.js';
import { arrivesInTurn, passesWide, skipsTo } from './stopRules.js';

// Wider than the radius that marks a stop, so that GPS scatter does not move a standing bus on.
const STANDING_RADIUS_M = 75;

const isAtStop = ({ to, stops }, reachedCount) =>
  reachedCount > 0 && metresBetween(to, stops[reachedCount - 1]) <= STANDING_RADIUS_M;

const closestOn = ({ from, to, stops }, earlierM = []) =>
  stops.map((stop, index) =>
    Math.min(Math.round(metresFromStretch(from, to, stop)), earlierM[index] ?? Infinity)
  );

const countReached = (move) => {
  const { stops, next } = move;
  if (next >= stops.length) return next;
  if (arrivesInTurn(move, next)) return countReached({ ...move, next: next + 1 });
  if (isAtStop(move, next)) return next;
  if (passesWide(move, next)) return countReached({ ...move, next: next + 1 });
  const skippedTo = stops.findIndex((stop, index) => index > next && skipsTo(move, index));
  return skippedTo === -1 ? next : countReached({ ...move, next: skippedTo + 1 });
};

/** What the bus's move from one position to the next means for its stops. */
export const markStops = (progress, { from, to }, { stops, departsAt }) => {
  const firstFixAt = progress.firstFixAt ?? to.at;
  const move = {
    from,
    to,
    stops,
    next: progress.reachedCount,
    closestM: closestOn({ from, to, stops }, progress.closestM),
    lastCall: progress.lastCall ?? { at: departsAt, offsetMin: 0 },
    // Sharing began after the departure, so the bus may be anywhere on the line.
    isJoining: !progress.lastCall && firstFixAt > departsAt,
  };
  const reachedCount = countReached(move);
  const hasAdvanced = reachedCount > progress.reachedCount;
  const atStop = isAtStop(move, reachedCount);
  return {
    reachedCount,
    atStop,
    firstFixAt,
    reachedAt: hasAdvanced ? to.at : progress.reachedAt,
    lastCall: atStop
      ? { at: to.at, offsetMin: stops[reachedCount - 1].scheduledOffsetMin }
      : progress.lastCall,
    closestM: hasAdvanced ? [] : move.closestM,
  };
};
