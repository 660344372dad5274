// A camera is the place in the middle of the view, and its `zoom`: log2 of dp to a degree.

const DEGREE = Math.PI / 180;
const ZOOM_RANGE = [6, 18];

/** Web Mercator, in degrees of longitude, with y growing southward as on a screen. */
export const flatten = ({ lat, lng }) => ({
  x: lng,
  y: -Math.asinh(Math.tan(lat * DEGREE)) / DEGREE,
});

export const cameraFor = (frame, { width, height }) => {
  const flatHeight = frame.latSpan / Math.cos(frame.lat * DEGREE);
  const scale = Math.min(width / frame.lngSpan, height / flatHeight);
  return { ...flatten(frame), zoom: Math.log2(scale) };
};

/** How far a place is from the middle of the view, in dp. */
export const offsetOf = (place, camera) => {
  const { x, y } = flatten(place);
  return { x: (x - camera.x) * 2 ** camera.zoom, y: (y - camera.y) * 2 ** camera.zoom };
};

export const movedBy = (camera, { x, y }) => ({
  ...camera,
  x: camera.x + x / 2 ** camera.zoom,
  y: camera.y + y / 2 ** camera.zoom,
});

export const placeAt = (offset, camera) => {
  const { x, y } = movedBy(camera, offset);
  return { lat: Math.atan(Math.sinh(-y * DEGREE)) / DEGREE, lng: x };
};

export const zoomedBy = (camera, steps) => {
  const [least, most] = ZOOM_RANGE;
  return { ...camera, zoom: Math.min(Math.max(camera.zoom + steps, least), most) };
};
