import { metresBetween, metresFromStretch, partWay, shareAlong } from './geometry.js';

const STOP_RADIUS_M = 50;
const STANDING_RADIUS_M = 75;
const LEFT_BEHIND_M = 150;
const LEFT_BEHIND_SHARE = 0.3;
const QUICKEST_SHARE_OF_TIMETABLE = 0.4;

const touches = ({ from, to, stops }, index) =>
  metresFromStretch(from, to, stops[index]) <= STOP_RADIUS_M;

const hasDrawnAway = ({ to, stops, closestM }, index, metres) => {
  const drawnAway = metresBetween(to, stops[index]) - closestM[index];
  return drawnAway >= Math.max(metres, closestM[index] * LEFT_BEHIND_SHARE);
};

const hadTimeFor = ({ to, stops, next, since }, offsetMin) => {
  const timetabledMin = offsetMin - stops[Math.max(next - 1, 0)].scheduledOffsetMin;
  return to.at - since >= timetabledMin * 60_000 * QUICKEST_SHARE_OF_TIMETABLE;
};

const arrivesInTurn = (step, index) => {
  const { to, stops } = step;
  if (!touches(step, index)) return false;
  return index === 0 || metresBetween(to, stops[index]) < metresBetween(to, stops[index - 1]);
};

const arrivesOutOfTurn = (step, index) => {
  const { from, to, stops, next } = step;
  if (index === next || !touches(step, index)) return false;
  const hadTime = hadTimeFor(step, stops[index].scheduledOffsetMin);
  if (from === to) return hadTime && index < stops.length - 1;
  const skipsOne = next > 0 && index === next + 1;
  return (hadTime || skipsOne) && hasDrawnAway(step, index - 1, STOP_RADIUS_M);
};

const isBeyond = (step, index) => {
  const { to, stops, next } = step;
  const [stop, following] = [stops[index], stops[index + 1]];
  if (!following || !hasDrawnAway(step, index, LEFT_BEHIND_M)) return false;
  const share = shareAlong(stop, following, to);
  const legM = metresBetween(stop, following);
  const isBetween = metresBetween(to, stop) < legM && metresBetween(to, following) < legM;
  const isOnward = index === next ? share > 0 : isBetween;
  const offsetMin = partWay(stop.scheduledOffsetMin, following.scheduledOffsetMin, share);
  return isOnward && hadTimeFor(step, offsetMin);
};

const countReached = (step) => {
  const { stops, next } = step;
  const isAstray = next === 0 || (next < stops.length && hasDrawnAway(step, next, STOP_RADIUS_M));
  let count = next;
  for (let index = next; index < stops.length; index += 1) {
    const inTurn = index === count && arrivesInTurn(step, index);
    const rejoins = isAstray && count === next && (arrivesOutOfTurn(step, index) || isBeyond(step, index));
    if (inTurn || rejoins) count = index + 1;
  }
  return count;
};

/** What the bus's move from one position to the next means for its stops. */
export const markStops = (progress, { from, to }, { stops, departsAt }) => {
  const next = progress.reachedCount;
  const closestM = stops.map((stop, index) =>
    Math.min(progress.closestM[index] ?? Infinity, Math.round(metresFromStretch(from, to, stop)))
  );
  const since = progress.lastAtStopAt ?? departsAt;
  const reachedCount = countReached({ from, to, stops, next, closestM, since });
  const atStop = reachedCount > 0 && metresBetween(to, stops[reachedCount - 1]) <= STANDING_RADIUS_M;
  const hasAdvanced = reachedCount > next;
  return {
    reachedCount,
    atStop,
    lastAtStopAt: atStop || hasAdvanced ? to.at : progress.lastAtStopAt,
    closestM: hasAdvanced ? [] : closestM,
  };
};
