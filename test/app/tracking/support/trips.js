import { aLiveTrip, STOPS } from '../../../../dev/fakeServer/records';
import { MINUTE } from '../../../../domain/time';
import { outlookFor } from '../../../../src/state/tracking/outlook';
import { at, TODAY } from '../../../support/clock';

/** Five minutes apart: Arab Square, Basateen, Corniche (the rider's pickup) and Delta Gate. */
export const [A, B, C, D] = STOPS;

const later = (instant, minutes) =>
  new Date(new Date(instant).getTime() + minutes * MINUTE).toISOString();

export const tripAt = (departAt, { date = TODAY, ...changes } = {}) =>
  aLiveTrip({
    id: `${date} ${departAt}`,
    date,
    departAt,
    departsAt: at(departAt, date).toISOString(),
    stops: STOPS.map((stop) => ({
      stopId: stop.id,
      passed: false,
      scheduledAt: later(at(departAt, date), stop.scheduledOffsetMin),
      expectedAt: null,
    })),
    ...changes,
  });

/** A running trip, `seen` at that time standing `atStop` or driving on from the stop that it is `past`. */
export const bus = ({ departAt = '07:00', seen, atStop, past = atStop, late = 0, ...changes }) => {
  const trip = tripAt(departAt, { status: 'running' });
  const withProgress = (call, index) => {
    const passed = index < past.order;
    return { ...call, passed, expectedAt: passed ? null : later(call.scheduledAt, late) };
  };

  return {
    ...trip,
    busLat: past.lat,
    busLng: past.lng,
    busUpdatedAt: at(seen).toISOString(),
    atStopId: atStop?.id ?? null,
    stops: trip.stops.map(withProgress),
    ...changes,
  };
};

export const outlookAt = (time, trips, { stop = C, date, nextTrip = null, ...trust } = {}) => {
  const known = { now: at(time, date).getTime(), isCurrent: true, ...trust };
  return { ...outlookFor({ line: { trips, nextTrip }, stopId: stop.id, ...known }), ...known };
};
