/** A route lists its stops, and between them the bends that keep a bus on the road. */
export const stop = (name, scheduledOffsetMin, lat, lng) => ({
  name,
  scheduledOffsetMin,
  lat,
  lng,
});

export const bend = (lat, lng) => ({ lat, lng });

export const stopsOf = (route) => route.filter((point) => point.name);

export const minutesOf = (route) => route.at(-1).scheduledOffsetMin;

export const wayBack = (route) =>
  route.toReversed().map((point) => {
    if (!point.name) return point;
    return { ...point, scheduledOffsetMin: minutesOf(route) - point.scheduledOffsetMin };
  });
