// A bus line is small enough to treat the earth under it as flat.
const METRES_PER_DEGREE = 111_195;
const RADIANS_PER_DEGREE = Math.PI / 180;

const displacement = (from, to) => ({
  east: (to.lng - from.lng) * METRES_PER_DEGREE * Math.cos(from.lat * RADIANS_PER_DEGREE),
  north: (to.lat - from.lat) * METRES_PER_DEGREE,
});

export const metresBetween = (from, to) => {
  const { east, north } = displacement(from, to);
  return Math.sqrt(east * east + north * north);
};

/** Whole degrees clockwise from north. */
export const bearingBetween = (from, to) => {
  const { east, north } = displacement(from, to);
  return Math.round(Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
};

/** How far along a straight stretch a place lies: 0 at or before its start, 1 at or past its end. */
export const shareAlong = (start, end, place) => {
  const stretch = displacement(start, end);
  const toPlace = displacement(start, place);
  const lengthSquared = stretch.east * stretch.east + stretch.north * stretch.north;
  if (lengthSquared === 0) return 0;
  const share = (toPlace.east * stretch.east + toPlace.north * stretch.north) / lengthSquared;
  return Math.min(Math.max(share, 0), 1);
};

export const partWay = (start, end, share) => start + (end - start) * share;

export const placePartWay = (start, end, share) => ({
  lat: partWay(start.lat, end.lat, share),
  lng: partWay(start.lng, end.lng, share),
});

export const metresFromStretch = (start, end, place) =>
  metresBetween(placePartWay(start, end, shareAlong(start, end, place)), place);

/** Whether a place is nearer to each end than the ends are to each other, which allows for bends. */
export const liesBetween = (start, end, place) => {
  const length = metresBetween(start, end);
  return metresBetween(start, place) < length && metresBetween(end, place) < length;
};
