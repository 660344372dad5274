import { MINUTE } from '../../domain/time.js';
import { queryAll } from '../database/query.js';
import { dateIn } from '../localTime.js';

const START_IS_NEWS_FOR = 10 * MINUTE;

const DAY_STYLE = { weekday: 'long', day: 'numeric', month: 'long', timeZone: 'UTC' };
const arabicDay = new Intl.DateTimeFormat('ar-EG-u-nu-latn', DAY_STYLE);
const englishDay = new Intl.DateTimeFormat('en-GB', DAY_STYLE);

const nameTrip = ({ date, departAt }, today) => {
  if (date === today) return { ar: `رحلة الساعة ${departAt}`, en: `${departAt} trip` };
  return {
    ar: `رحلة الساعة ${departAt} يوم ${arabicDay.format(new Date(date))}`,
    en: `${departAt} trip on ${englishDay.format(new Date(date))}`,
  };
};

const describeNotice = ({ text, newTime }, trip, today) => {
  if (!trip) return { ar: text, en: text };
  const name = nameTrip(trip, today);
  if (!newTime) return { ar: `${name.ar}: ${text}`, en: `${name.en}: ${text}` };
  return {
    ar: `تغيّر موعد ${name.ar} إلى ${newTime}. ${text}`,
    en: `The ${name.en} now leaves at ${newTime}. ${text}`,
  };
};

// Not by the status 'active', which a rider of the 23:50 trip can lose at midnight.
const readRiders = async (db, lineId, day) => {
  const riders = await queryAll(
    db,
    `SELECT user_id FROM subscriptions
     WHERE line_id = $1 AND end_at >= $2 AND status <> 'cancelled'`,
    [lineId, day]
  );
  return riders.map((rider) => rider.userId);
};

export const alertTripStarted = async (db, trip, { pushGateway, clock }) => {
  const name = nameTrip(trip, trip.date);
  await pushGateway.send(
    await readRiders(db, trip.lineId, trip.date),
    { ar: `${trip.line.name}: بدأت الرحلة`, en: `${trip.line.name}: trip started` },
    { ar: `بدأت ${name.ar}.`, en: `The ${name.en} has started.` },
    {
      db,
      kind: 'trip_started',
      data: { lineId: trip.lineId, tripId: trip.id },
      onceKey: trip.id,
      expiresAt: new Date(Math.max(clock.now(), trip.departsAt) + START_IS_NEWS_FOR),
    }
  );
};

export const alertTripCancelled = async (db, trip, { pushGateway, clock }) => {
  const today = dateIn(trip.timeZone, clock.now());
  const name = nameTrip(trip, today);
  await pushGateway.send(
    await readRiders(db, trip.lineId, trip.date < today ? trip.date : today),
    { ar: `${trip.line.name}: أُلغيت الرحلة`, en: `${trip.line.name}: trip cancelled` },
    {
      ar: `أُلغيت ${name.ar}. ${trip.cancelReason}`,
      en: `The ${name.en} is cancelled. ${trip.cancelReason}`,
    },
    { db, kind: 'trip_cancelled', data: { lineId: trip.lineId, tripId: trip.id }, onceKey: trip.id }
  );
};

/** `trip` is the notice's trip as it was before any new time, or null. */
export const alertNotice = async (db, { notice, trip, lineName, today }, { pushGateway }) => {
  const { id, lineId, tripId } = notice;
  await pushGateway.send(
    await readRiders(db, lineId, trip && trip.date < today ? trip.date : today),
    { ar: `${lineName}: رسالة من المشرف`, en: `${lineName}: update from your supervisor` },
    describeNotice(notice, trip, today),
    { db, kind: 'notice', data: { lineId, tripId }, onceKey: id }
  );
};
