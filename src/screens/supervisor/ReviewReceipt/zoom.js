const MAX_SCALE = 6;
const CLOSE_UP_SCALE = 2.5;

/** A view is the photo's scale, and how far its middle is from the middle of its frame. */
export const WHOLE_PHOTO = { scale: 1, x: 0, y: 0 };

const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

const keepInFrame = ({ scale, x, y }, frame) => {
  const spareX = (frame.width * (scale - 1)) / 2;
  const spareY = (frame.height * (scale - 1)) / 2;
  return { scale, x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY) };
};

export const moveBy = (view, step, frame) =>
  keepInFrame({ ...view, x: view.x + step.x, y: view.y + step.y }, frame);

/** What lies under `point`, measured from the frame's top left corner, stays under it. */
export const zoomBy = (view, factor, point, frame) => {
  const scale = clamp(view.scale * factor, 1, MAX_SCALE);
  const growth = scale / view.scale;
  const fromMiddle = { x: point.x - frame.width / 2, y: point.y - frame.height / 2 };
  const x = fromMiddle.x - (fromMiddle.x - view.x) * growth;
  const y = fromMiddle.y - (fromMiddle.y - view.y) * growth;
  return keepInFrame({ scale, x, y }, frame);
};

export const toggleZoom = (view, point, frame) =>
  view.scale > 1 ? WHOLE_PHOTO : zoomBy(view, CLOSE_UP_SCALE, point, frame);
