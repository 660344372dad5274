import { search } from '../../../../domain/search';

const groupByStop = (riders) => {
  const stopIds = [...new Set(riders.map(({ pickupStopId }) => pickupStopId))];
  return stopIds.map((stopId) => riders.filter(({ pickupStopId }) => pickupStopId === stopId));
};

/** Each stop's heading, then its riders who match. A heading counts all of them, found or not. */
export const rosterRows = (riders, query) =>
  groupByStop(riders).flatMap((ridersAtStop) => {
    const found = search(ridersAtStop, query, ({ name }) => name);
    if (found.length === 0) return [];

    const [{ pickupStopId, pickupStopName }] = ridersAtStop;
    const boarded = ridersAtStop.filter(({ boardedAt }) => boardedAt).length;
    return [
      { id: pickupStopId, stop: { name: pickupStopName, boarded, total: ridersAtStop.length } },
      ...found.map((rider) => ({ id: rider.subscriptionId, rider })),
    ];
  });
