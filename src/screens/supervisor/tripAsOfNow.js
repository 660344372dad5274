/** A list that was saved hours ago can still call a forgotten trip running. */
export const tripAsOfNow = (trip, { ownTripId, now }) => {
  const hasEndedItself =
    trip.status === 'running' && trip.id !== ownTripId && now >= Date.parse(trip.endsBy);
  return hasEndedItself ? { ...trip, status: 'ended' } : trip;
};
