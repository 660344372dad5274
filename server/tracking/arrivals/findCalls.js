import { dueToLeaveAt, WAITING_RADIUS_M } from './departure.js';
import { SECOND } from '../../../domain/time.js';
import {
  metresBetween,
  metresFromStretch,
  partWay,
  placePartWay,
  shareAlong,
} from '../progress/geometry.js';
import { STOP_RADIUS_M } from '../progress/stopRules.js';

const LONGEST_SILENCE_MS = 150 * SECOND;

const isSilence = ({ from, to }) => to.at - from.at > LONGEST_SILENCE_MS;

// Waiting for the departure time is no part of the first leg, but lingering after it is.
const findDeparture = (route, moves) => {
  const waiting = moves
    .filter((move) => move.reachedBefore <= 1)
    .map((move) => move.from)
    .filter((position) => metresBetween(position, route.stops[0]) <= WAITING_RADIUS_M);
  return waiting.find((position) => position.at >= dueToLeaveAt(route)) ?? waiting.at(-1) ?? null;
};

const findArrival = (stop, approach, previousCall) => {
  if (approach.length === 0) return null;
  const distancesM = approach.map(({ from, to }) => metresFromStretch(from, to, stop));
  const closestM = distancesM.reduce((least, metres) => Math.min(least, metres));
  const nearEnoughM = Math.max(closestM, STOP_RADIUS_M);
  const { from, to } = approach[distancesM.findIndex((metres) => metres <= nearEnoughM)];

  // With part of the way unseen, the bus may have come nearer at another time.
  const sawWholeWay = previousCall !== null && !approach.some(isSilence);
  const sawArrival = closestM <= STOP_RADIUS_M && !isSilence({ from, to });
  if (!sawWholeWay && !sawArrival) return null;

  const share = shareAlong(from, to, stop);
  return { ...placePartWay(from, to, share), at: partWay(from.at, to.at, share) };
};

/** For each stop, where and when the bus called at it or came nearest, or null if unknown. */
export const findCalls = (route, moves) => {
  const calls = [findDeparture(route, moves)];
  for (let index = 1; index < route.stops.length; index += 1) {
    const marking = moves.findIndex((move) => move.reachedAfter > index);
    const lastCallAt = calls.findLast(Boolean)?.at ?? -Infinity;
    const approach = moves.slice(0, marking + 1).filter((move) => move.to.at >= lastCallAt);
    calls.push(findArrival(route.stops[index], approach, calls.at(-1)));
  }
  return calls;
};
