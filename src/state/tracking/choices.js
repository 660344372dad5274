const OWN_STATUSES = ['active', 'pending_review', 'pending_payment', 'rejected'];

/** The subscriptions that make a line the rider's own, active ones first and one to a line. */
export const ownSubscriptions = (subscriptions = []) => {
  const own = OWN_STATUSES.flatMap((status) =>
    subscriptions.filter((subscription) => subscription.status === status)
  );
  return own.filter((each) => each === own.find(({ lineId }) => lineId === each.lineId));
};

/** Own lines, then favourites, then the rider's governorate, and within each the running first. */
export const byRelevance = (lines, { ownLineIds, favouriteLineIds, governorateId }) => {
  const groupOf = (line) =>
    [
      ownLineIds.includes(line.id),
      favouriteLineIds.includes(line.id),
      line.governorateId === governorateId,
      true,
    ].indexOf(true);
  return [...lines].sort(
    (first, second) => groupOf(first) - groupOf(second) || second.running - first.running
  );
};

/**
 * The first of `wantedIds` that the line has. Failing that, its end at the campus or workplace,
 * which every rider uses.
 */
export const stopToShow = (line, stops, wantedIds) => {
  const [wanted] = wantedIds.flatMap((wantedId) => stops.filter(({ id }) => id === wantedId));
  return wanted ?? (line.direction === 'to_site' ? stops.at(-1) : stops[0]);
};
