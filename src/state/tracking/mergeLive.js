// Answers and pushes travel by different roads, so the server's times say which is newer.

export const hasTrip = (line, trip) => Boolean(line?.trips.some(({ id }) => id === trip.id));

/** Pushes come in order, so each replaces what is known of its trip. */
export const withPush = (line, { serverTime, trip }) => ({
  ...line,
  trips: line.trips.map((each) => (each.id === trip.id ? { ...trip, pushedAt: serverTime } : each)),
});

/** Takes a whole line, but keeps whatever was pushed while that answer was on its way. */
export const withAnswer = (line, answer) => {
  if (!line) return answer;
  if (line.serverTime > answer.serverTime) return line;
  const newer = line.trips.filter(({ pushedAt }) => pushedAt && pushedAt >= answer.serverTime);
  const trips = answer.trips.map((trip) => newer.find(({ id }) => id === trip.id) ?? trip);
  return { ...answer, trips };
};

export const lastHeardAt = ({ serverTime, trips }) => {
  const pushTimes = trips.flatMap(({ pushedAt }) => pushedAt ?? []);
  return Math.max(...[serverTime, ...pushTimes].map(Date.parse));
};
