import { daysBetween } from '../../domain/time';

const ENDS_SOON_DAYS = 7;
const OFFERED_FOR_RENEWAL_DAYS = 30;
const OPEN_STATUSES = ['pending_payment', 'pending_review', 'active'];
const CANCELLABLE_STATUSES = ['pending_payment', 'pending_review', 'rejected'];

const isInReview = ({ receipts }) => receipts[0]?.status === 'pending';

export const isActive = ({ status }) => status === 'active';

/** A rider has at most one open subscription to a line. */
export const isOpen = ({ status }) => OPEN_STATUSES.includes(status);

export const isCancellable = ({ status }) => CANCELLABLE_STATUSES.includes(status);

export const hasEnded = ({ endAt }, today) => endAt !== null && endAt < today;

export const takesReceipt = (subscription) =>
  subscription.status !== 'cancelled' && !isInReview(subscription);

/** A list that was saved days ago can still call a subscription active after its end. */
export const statusOn = (subscription, today) => {
  if (subscription.status === 'cancelled') return 'cancelled';
  if (isActive(subscription) && !hasEnded(subscription, today)) return 'active';
  if (isInReview(subscription)) return 'pending_review';
  return isActive(subscription) ? 'expired' : subscription.status;
};

/** What the rider has to do or wait for, or null. */
export const nextStepOf = (subscription, { today, hasDraft }) => {
  const status = statusOn(subscription, today);
  if (status === 'cancelled') return null;
  if (status === 'pending_review' || isInReview(subscription)) return 'wait';
  if (hasDraft) return 'sendDraft';
  if (subscription.receipts[0]?.status === 'rejected') return 'reupload';
  if (status === 'expired') return 'renew';
  if (status !== 'active') return 'pay';
  return daysBetween(today, subscription.endAt) <= ENDS_SOON_DAYS ? 'renewSoon' : null;
};

/** Of a rider's subscriptions to one line, the open one counts, or else the newest. */
export const isCurrent = (subscription, subscriptions) => {
  const onLine = subscriptions.filter(({ lineId }) => lineId === subscription.lineId);
  return subscription.status !== 'cancelled' && subscription === (onLine.find(isOpen) ?? onLine[0]);
};

const endedLongAgo = ({ status, endAt }, today) =>
  status === 'expired' && daysBetween(endAt, today) > OFFERED_FOR_RENEWAL_DAYS;

/** Home's cards. Active ones lead: the way there before noon, and the way back after it. */
export const subscriptionsForHome = (subscriptions, { today, time }) => {
  const direction = time < '12:00' ? 'to_site' : 'from_site';
  const placeOf = (subscription) => {
    if (!isActive(subscription)) return 2;
    return subscription.line.direction === direction ? 0 : 1;
  };
  return subscriptions
    .filter((each) => isCurrent(each, subscriptions) && !endedLongAgo(each, today))
    .sort((first, second) => placeOf(first) - placeOf(second));
};
