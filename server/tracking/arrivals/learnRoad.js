import { legKey } from './summariseTrip.js';

export const HISTORY_TRIPS = 30;
const FEWEST_TRIPS = 3;

/** The usual seconds of each leg, from the summaries of recent trips, newest first. */
export const learnRoad = ({ stops }, summaries) => {
  const driven = summaries.slice(0, HISTORY_TRIPS).flatMap((summary) => summary.legs);
  return stops.slice(1).map((stop, index) => {
    const key = legKey(stops[index], stop);
    const times = driven.filter((leg) => leg.key === key).map((leg) => leg.seconds);
    if (times.length < FEWEST_TRIPS) {
      return (stop.scheduledOffsetMin - stops[index].scheduledOffsetMin) * 60;
    }
    return times.sort((a, b) => a - b)[Math.floor((times.length - 1) / 2)];
  });
};
