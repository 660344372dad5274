import { EXPIRY_REMINDER_DAYS, EXPIRY_REMINDER_HOUR } from '../../../domain/limits';
import { addDaysTo, HOUR, MINUTE, timeAt } from '../../../domain/time';
import i18n from '../../i18n';
import { formatDay } from '../../i18n/format';
import { takesReceipt } from '../subscriptionRules';
import { outlookFor } from '../tracking/outlook';

// A reminder stands in for an alert that the server can't bring to a closed app in time. Each of
// these gives one for an active subscription, with `dueAt` by the server's clock, or null.

export const expiryReminder = (subscription, { organization }) => {
  // Its renewal is already in review.
  if (!takesReceipt(subscription)) return null;
  const { id, lineId, line, endAt } = subscription;
  const day = addDaysTo(endAt, -EXPIRY_REMINDER_DAYS);
  return {
    kind: 'subscription_expiring',
    data: { subscriptionId: id, lineId, endAt },
    title: i18n.t('alerts.endsSoon'),
    body: i18n.t('alerts.endsOn', { line: line.name, day: formatDay(endAt) }),
    dueAt: Date.parse(day) + EXPIRY_REMINDER_HOUR * HOUR - organization.utcOffsetMinutes * MINUTE,
  };
};

// It names clock times and no minutes, so it stays true if the bus or the reminder is held up.
export const busReminder = (subscription, { busAlertMinutes }, { line, now }) => {
  if (!line || busAlertMinutes === 0) return null;
  const { coming } = outlookFor({ line, stopId: subscription.pickupStopId, now });
  const arrival = coming.find(({ isLive }) => isLive);
  if (!arrival) return null;

  const { trip, time, at } = arrival;
  const asOf = timeAt(trip.busUpdatedAt, trip.utcOffsetMinutes);
  return {
    kind: 'bus_near',
    data: { lineId: trip.lineId, tripId: trip.id },
    title: i18n.t('alerts.busComing', { stop: subscription.pickupStopName }),
    body: i18n.t('alerts.busExpected', { time, asOf }),
    dueAt: at - busAlertMinutes * MINUTE,
  };
};
