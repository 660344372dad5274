import { liesBetween, metresBetween, metresFromStretch, partWay, shareAlong } from './geometry.js';
import { MINUTE, SECOND } from '../../../domain/time.js';

// Each rule judges the stop at `index` by one move of the bus. markStops.js says what a move holds.

export const STOP_RADIUS_M = 50;
const LEFT_BEHIND_M = 150;
const LEFT_BEHIND_SHARE = 0.3;
const NEAR_SHARE_OF_LEG = 0.4;
const QUICKEST_SHARE_OF_TIMETABLE = 0.4;
const SPARSE_FIXES_MS = 40 * SECOND;

const touches = ({ from, to, stops }, index) =>
  metresFromStretch(from, to, stops[index]) <= STOP_RADIUS_M;

const drawnAwayM = ({ to, stops, closestM }, index) =>
  metresBetween(to, stops[index]) - closestM[index];

// Any bend draws a bus away from a distant stop, so the margin grows with the distance.
const hasLeft = (move, index, marginM) =>
  drawnAwayM(move, index) >= Math.max(marginM, move.closestM[index] * LEFT_BEHIND_SHARE);

const hadTimeFor = ({ to, lastCall }, offsetMin) =>
  to.at - lastCall.at >= (offsetMin - lastCall.offsetMin) * MINUTE * QUICKEST_SHARE_OF_TIMETABLE;

// A late bus on the last leg of a loop is more likely on its way to start the trip than to end it.
const mayBeAsFarAs = (move, index) =>
  (move.isJoining && index < move.stops.length - 2) || drawnAwayM(move, move.next) >= LEFT_BEHIND_M;

const runsBackwards = (move, index) =>
  index + 1 < move.stops.length && hasLeft(move, index + 1, LEFT_BEHIND_M);

const headsOnFrom = (move, index) => {
  const [stop, following] = move.stops.slice(index, index + 2);
  if (!following || drawnAwayM(move, index) < LEFT_BEHIND_M) return false;
  const share = shareAlong(stop, following, move.to);
  const offsetMin = partWay(stop.scheduledOffsetMin, following.scheduledOffsetMin, share);
  return share > 0 && hadTimeFor(move, offsetMin);
};

/** Whether the bus has reached the stop that it was due at. */
export const arrivesInTurn = (move, index) => {
  const { from, to, stops } = move;
  if (index === 0) return touches(move, index);
  if (metresBetween(to, stops[index - 1]) < metresBetween(to, stops[index])) return false;
  if (touches(move, index)) return true;
  // The straight line between sparse fixes cuts the bend that the stop is on.
  const isSparse = to.at - from.at >= SPARSE_FIXES_MS;
  return isSparse && liesBetween(from, to, stops[index]) && hasLeft(move, index, 0);
};

/** Whether the bus has gone by the stop that it was due at, without coming close. */
export const passesWide = (move, index) => {
  const { to, stops, closestM } = move;
  if (!headsOnFrom(move, index) || !hasLeft(move, index, LEFT_BEHIND_M)) return false;
  if (index === 0) return shareAlong(stops[0], stops[1], to) < 1;
  const [previous, stop] = stops.slice(index - 1, index + 1);
  const cameNear = closestM[index] <= metresBetween(previous, stop) * NEAR_SHARE_OF_LEG;
  return cameNear || shareAlong(previous, stop, to) === 1;
};

// Turning round by the stop across the road from the last one cuts nothing out.
const cutsOutOneStop = ({ stops, next }, index) =>
  index === next + 1 &&
  (next === 0 || metresBetween(stops[next - 1], stops[index]) > LEFT_BEHIND_M);

const arrivesOutOfTurn = (move, index) => {
  const { from, to, stops, closestM, lastCall } = move;
  if (!touches(move, index)) return false;
  const hadTime = hadTimeFor(move, stops[index].scheduledOffsetMin);
  // A bus first seen at the last stop is parked there, and has yet to drive to the first.
  if (from.at === to.at) return move.isJoining && hadTime && index < stops.length - 1;
  // A bus still closing on the stop before this one is on its way out, across the road.
  if (drawnAwayM(move, index - 1) < STOP_RADIUS_M) return false;
  // Cutting out one stop can save most of its time, so only the departure has to be due.
  if (cutsOutOneStop(move, index)) return to.at >= lastCall.at;
  const calledAtPrevious = closestM[index - 1] <= STOP_RADIUS_M;
  return hadTime && (calledAtPrevious || mayBeAsFarAs(move, index));
};

const rejoinsAfter = (move, index) =>
  mayBeAsFarAs(move, index) &&
  headsOnFrom(move, index) &&
  liesBetween(move.stops[index], move.stops[index + 1], move.to);

/** Whether the bus has reached or gone by a later stop, leaving out those before it. */
export const skipsTo = (move, index) =>
  (arrivesOutOfTurn(move, index) || rejoinsAfter(move, index)) && !runsBackwards(move, index);
