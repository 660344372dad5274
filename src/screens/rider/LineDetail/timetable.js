/** The trips whose times can be shown: today's, then the first of a later day. */
export const timetableOf = (live) => {
  if (!live) return [];
  const trips = live.nextTrip ? [...live.trips, live.nextTrip] : live.trips;
  return trips.filter(({ status }) => status !== 'cancelled');
};

/** The next trip to leave, or the last one when all have left. */
export const nextToLeave = (trips, now) =>
  trips.find(({ departsAt }) => Date.parse(departsAt) >= now) ?? trips.at(-1);
