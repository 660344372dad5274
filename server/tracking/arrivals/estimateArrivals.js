import { dueToLeaveAt, WAITING_RADIUS_M } from './departure.js';
import { secondsLeftOnLeg, secondsToCross } from './secondsLeftOnLeg.js';
import { SECOND } from '../../../domain/time.js';
import { metresBetween, shareAlong } from '../progress/geometry.js';

// A missed bus costs more than a minute's wait, so learned times lean early.
const LEAN_SECONDS = 6;
const LEAN_SHARE_OF_WAIT = 0.06;
const LONGEST_LEAN_SECONDS = 45;

const hasSetOff = ({ stops }, { position, reachedCount }) => {
  if (reachedCount > 1) return true;
  const headwayM = metresBetween(stops[0], stops[1]) - metresBetween(position, stops[1]);
  return headwayM > WAITING_RADIUS_M;
};

/** The moment from which the bus is on its way along the line. */
const underWayAt = (route, progress) => {
  const { position, reachedCount } = progress;
  if (reachedCount === 0) {
    const seconds = secondsToCross(metresBetween(position, route.stops[0]));
    return Math.max(position.at + seconds * SECOND, dueToLeaveAt(route));
  }
  return hasSetOff(route, progress) ? position.at : Math.max(position.at, dueToLeaveAt(route));
};

/** The seconds still to drive on the leg that ends at the stop at `index`. */
const secondsToDrive = ({ route, progress, road }, index) => {
  const { position, reachedCount, reachedAt } = progress;
  const [from, to] = route.stops.slice(index - 1, index + 1);
  const learned = road[index - 1];
  const timetabled = Math.max(to.scheduledOffsetMin - from.scheduledOffsetMin, 0) * 60;
  if (index > reachedCount) return learned?.seconds ?? timetabled;
  if (!learned) return timetabled * (1 - shareAlong(from, to, position));
  const legBeganAt = index === 1 ? Math.max(reachedAt, dueToLeaveAt(route)) : reachedAt;
  return secondsLeftOnLeg(learned, position, (position.at - legBeganAt) / SECOND);
};

const leanEarly = (seconds) => {
  const lean = Math.min(LEAN_SECONDS + seconds * LEAN_SHARE_OF_WAIT, LONGEST_LEAN_SECONDS);
  return Math.max(seconds - lean, 0);
};

/** One entry a stop: when the bus is expected, or null if it is passed or there is no position. */
export const estimateArrivals = ({ route, progress, road, now }) => {
  const { stops } = route;
  const { position, reachedCount } = progress;
  if (!position || reachedCount >= stops.length) return stops.map(() => null);

  const startAt = underWayAt(route, progress);
  const seconds = { learned: 0, timetabled: 0 };
  return stops.map((stop, index) => {
    if (index < reachedCount) return null;
    if (index > 0) {
      const source = road[index - 1] ? 'learned' : 'timetabled';
      seconds[source] += secondsToDrive({ route, progress, road }, index);
    }
    const expectedAt = startAt + (leanEarly(seconds.learned) + seconds.timetabled) * SECOND;
    return Math.max(Math.round(expectedAt), now);
  });
};
