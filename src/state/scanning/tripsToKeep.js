// A roster of 600 riders takes 240 KB, and Android reads back no stored value over 2 MB.
const MAX_KEPT_ROSTERS = 4;

/**
 * The running trips whose rosters this phone keeps ready: the user's own, then the latest of their
 * colleagues', at whose door a supervisor may help. An admin's list holds every line's trips.
 */
export const tripsToKeep = (trips, user) => {
  const running = trips.filter(({ status }) => status === 'running');
  running.sort((first, second) => Date.parse(second.departsAt) - Date.parse(first.departsAt));

  const isOwn = (trip) => trip.sharedBy?.id === user.id;
  const others = user.role === 'admin' ? [] : running.filter((trip) => !isOwn(trip));
  return [...running.filter(isOwn), ...others].slice(0, MAX_KEPT_ROSTERS);
};
