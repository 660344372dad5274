import i18n from '../../../i18n';
import { describeMoment } from '../../../i18n/describeOutlook';
import { timelineOf, timelineTripOf } from '../../../state/tracking/timeline';
import { colors } from '../../../styles/theme';

const markOfBus = ({ isStale }) => (isStale ? 'staleBus' : 'bus');

const aboutBus = ({ trip, isStale }) => ({
  time: trip.departAt,
  context: isStale ? 'stale' : undefined,
});

const describeTimes = ({ state, time, minutes, isLive }) => {
  if (state === 'passed') return { isPassed: true, timeNote: i18n.t('tracking.stopPassed') };
  if (state === 'here') return { isLive, time: i18n.t('tracking.now') };
  if (state === 'stale') return { time, timeNote: i18n.t('tracking.sources.stale') };
  return { isLive, time, timeNote: isLive && i18n.t('common.minutes', { count: minutes }) };
};

const describeOffset = ({ scheduledOffsetMin: minutes }) => ({
  time: minutes > 0 ? i18n.t('tracking.offset', { minutes }) : i18n.t('tracking.departure'),
});

const describeUse = (stop, { pickup, dropOff }) => {
  if (stop === pickup)
    return { isPickup: true, mark: 'ownStop', riderNote: i18n.t('tracking.pickup') };
  return { mark: 'stop', riderNote: stop === dropOff && i18n.t('tracking.dropOff') };
};

const describeBusesAt = (buses) =>
  buses.length > 0 && {
    mark: markOfBus(buses[0]),
    busNote: buses.map((bus) => i18n.t('tracking.busAtStop', aboutBus(bus))).join('\n'),
  };

const describeTrip = (trip, now) => {
  if (!trip) return i18n.t('tracking.offsets');
  const when = describeMoment(Date.parse(trip.departsAt), trip.utcOffsetMinutes, now);
  return i18n.t('tracking.tripOf', { when });
};

/** Greys the route as far as the row at `drivenTo`, and draws the rest in the line's colour. */
const withRail = (rows, drivenTo, color) =>
  rows.map((row, index) => {
    const colorInto = (position) => (position <= drivenTo ? colors.divider : color);
    return {
      ...row,
      above: index > 0 ? colorInto(index) : undefined,
      below: index < rows.length - 1 ? colorInto(index + 1) : undefined,
      ring: row.isPassed ? colors.divider : color,
    };
  });

/** The timeline's `title`, and its `rows`: one for each stop and for each bus between two. */
export const describeTimeline = (outlook, ride) => {
  const trip = timelineTripOf(outlook);

  const rows = timelineOf(outlook, ride.stops).flatMap(
    ({ stop, arrival, busesAt, busesBefore }) => [
      ...busesBefore.map((bus) => ({
        id: bus.trip.id,
        isReached: bus.trip === trip,
        mark: markOfBus(bus),
        text: i18n.t('tracking.busBefore', { ...aboutBus(bus), stop: stop.name }),
      })),
      {
        id: stop.id,
        stopId: stop.id,
        isReached: arrival?.stopsAway === 0,
        name: stop.name,
        isChosen: stop === ride.stop,
        ...(arrival && describeTimes(arrival)),
        ...(!trip && describeOffset(stop)),
        ...describeUse(stop, ride),
        ...describeBusesAt(busesAt),
      },
    ]
  );

  const drivenTo = rows.findLastIndex(({ isReached }) => isReached);
  const title = describeTrip(trip, outlook.now);
  return { title, drivenTo, rows: withRail(rows, drivenTo, ride.line.color) };
};
