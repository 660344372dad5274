import { isStale } from '../../../../domain/position';

const ownReason = ({ isFresh, sentAt, isOffline }) => {
  if (isOffline) return 'noSignal';
  if (isFresh) return 'live';
  return sentAt ? 'noFix' : 'finding';
};

const otherReason = ({ sharedBy }, { userId, isSeen }) => {
  if (!sharedBy || sharedBy.id === userId) return 'otherPhone';
  return isSeen === false ? 'colleagueSilent' : 'colleague';
};

/** Whether riders see a running trip's bus (null if this phone can't tell), why, and since when. */
export const sharingStatus = (trip, { sharing, problem, userId, isOffline, now }) => {
  const isOwn = sharing?.tripId === trip.id;
  const listedAt = trip.busUpdatedAt ? Date.parse(trip.busUpdatedAt) : 0;
  const sentAt = isOwn ? Math.max(listedAt, sharing.sentAt ?? 0) : listedAt;
  const isFresh = !isStale(sentAt, now);

  if (isOwn) {
    const reason = problem ?? ownReason({ isFresh, sentAt, isOffline });
    return { isOwn, sentAt, reason, isSeen: reason === 'live' };
  }
  const isSeen = isOffline ? null : isFresh;
  return { isOwn, sentAt, reason: otherReason(trip, { userId, isSeen }), isSeen };
};
