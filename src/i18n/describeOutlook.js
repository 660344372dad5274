import i18n from '.';
import { describeAge } from './describeAge';
import { formatDay } from './format';
import { dateAt, daysBetween, HOUR, timeAt } from '../../domain/time';
import { arrivalOf, hasPosition, isTracked, leavesAt } from '../state/tracking/arrival';

const ON_TIME_MINUTES = 1;
const SAME_NIGHT = 3 * HOUR;

const t = (key, values) => i18n.t(key, values);

/** "07:10" for today or later tonight, and with its day otherwise. */
export const describeMoment = (at, utcOffsetMinutes, now) => {
  const time = timeAt(at, utcOffsetMinutes);
  const date = dateAt(at, utcOffsetMinutes);
  const daysAhead = daysBetween(dateAt(now, utcOffsetMinutes), date);
  if (daysAhead <= 0 || at - now <= SAME_NIGHT) return time;
  const day = daysAhead === 1 ? t('tracking.tomorrow') : formatDay(date);
  return t('tracking.dayAndTime', { day, time });
};

const describeNext = ({ next, now }) => {
  if (!next) return t('tracking.nothingPlanned');
  return t('tracking.nextBus', { when: describeMoment(next.at, next.trip.utcOffsetMinutes, now) });
};

// Once the bus is past, the rider may well be on it.
const describeDropOff = ({ lead, dropOff, now }) => {
  const arrival = dropOff && arrivalOf(lead.trip, dropOff.id, now);
  if (arrival?.state !== 'live') return null;
  return t('tracking.reachesDropOff', { stop: dropOff.name, time: arrival.time });
};

const latenessTag = ({ minutesLate }) => {
  const count = Math.abs(minutesLate);
  if (count <= ON_TIME_MINUTES) return { tone: 'good', label: t('tracking.onTime') };
  if (minutesLate < 0) return { tone: 'info', label: t('tracking.early', { count }) };
  return { tone: 'bad', label: t('tracking.late', { count }) };
};

// A `figure` is drawn large. A state that has none says its `title`.
const WORDS = {
  loading: () => ({ title: t('tracking.loading'), details: [] }),
  failed: () => ({ title: t('tracking.failed'), details: [t('tracking.failedHint')] }),
  offline: () => ({ title: t('tracking.offline'), details: [t('tracking.offlineHint')] }),
  noTrip: (outlook) => ({ title: t('tracking.noTrip'), details: [describeNext(outlook)] }),
  timetable: ({ lead, isCurrent }) => ({
    figure: t('tracking.due', { time: lead.time }),
    tag: { tone: 'warning', icon: 'calendar-clock', label: t('tracking.timetable') },
    details: [isCurrent && t('tracking.timetableHint')],
  }),
  overdue: ({ lead }) => ({
    title: t('tracking.overdue', { time: lead.trip.departAt }),
    details: [t('tracking.timetableHint')],
  }),
  waiting: ({ lead: { trip, time, at } }) => ({
    figure: t('tracking.leaves', { time: timeAt(leavesAt(trip), trip.utcOffsetMinutes) }),
    details: [
      trip.atStopId ? t('tracking.waiting') : t('tracking.goingToFirstStop'),
      at > leavesAt(trip) && t('tracking.hereAbout', { time }),
    ],
  }),
  live: ({ lead }) => ({
    figure: t('common.minutes', { count: lead.minutes }),
    tag: latenessTag(lead),
    details: [t('tracking.arrives', { time: lead.time, count: lead.stopsAway })],
  }),
  here: ({ context }) => ({
    figure: t('tracking.now'),
    details: [t('tracking.here', { context })],
  }),
  stale: ({ lead }) => ({
    title: t('tracking.stale'),
    details: [
      lead.stopsAway === 0
        ? t('tracking.lastSeenHere')
        : t('tracking.lastEstimate', { time: lead.time }),
    ],
  }),
  noPosition: ({ lead }) => ({
    title: t('tracking.noPosition'),
    details: [t('tracking.noPositionHint', { time: lead.time })],
  }),
  passed: (outlook) => ({
    title: t('tracking.passed', { context: outlook.context }),
    details: [describeDropOff(outlook), describeNext(outlook)],
  }),
  ended: (outlook) => ({
    title: t('tracking.ended', { time: outlook.lead.trip.departAt }),
    details: [describeNext(outlook)],
  }),
  cancelled: (outlook) => ({
    title: t('tracking.cancelled', { time: outlook.lead.trip.departAt }),
    details: [outlook.lead.trip.cancelReason, describeNext(outlook)],
  }),
};

const sourceOf = ({ lead, now, isOffline }) => {
  if (isOffline) return 'offline';
  return lead && isTracked(lead.trip, now) ? 'live' : 'saved';
};

/** How old the news is: the position's age, or else the timetable's once it may be out of date. */
const describeFreshness = (outlook) => {
  const { lead, now, heardAt, isCurrent } = outlook;
  const hasBus = lead && hasPosition(lead.trip);
  if (!hasBus && (isCurrent || !heardAt)) return null;

  const source = sourceOf(outlook);
  const age = describeAge(now - (hasBus ? Date.parse(lead.trip.busUpdatedAt) : heardAt));
  return { source, text: t(`tracking.freshness.${source}`, { age }) };
};

/** An outlook in words: a `figure` or a `title`, its `details`, and any `tag` and `freshness`. */
export const describeOutlook = (outlook, { isOwnStop, dropOff }) => {
  const context = isOwnStop ? 'own' : undefined;
  const words = WORDS[outlook.state]({ ...outlook, context, dropOff });
  const details = words.details.filter(Boolean);
  return { ...words, details, freshness: describeFreshness(outlook) };
};
