import { tidyLine, toLatinDigits } from './typing.js';

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const DECIMAL = String.raw`(-?\d{1,3}[.,]\d+)`;

// In order of trust: a map link's pin comes before the centre of its view.
const DECIMAL_FORMS = [
  new RegExp(`^[(]?${DECIMAL}[,; ]+${DECIMAL}[)]?$`),
  new RegExp(`!3d${DECIMAL}!4d${DECIMAL}`),
  new RegExp(`(?:geo:|[?&](?:q|query|ll|coordinate)=)${DECIMAL}(?:,|%2C)[+]?${DECIMAL}`, 'i'),
  new RegExp(`/@${DECIMAL},${DECIMAL}`),
];

/** One half of 30°02'39.8"N 31°14'08.5"E or of 30.0444° N, 31.2357° E. */
const readAngle = (text, positive, negative) => {
  const form = `(${NUMBER}) ?° ?(?:(${NUMBER})['′’] ?)?(?:(${NUMBER})["″”] ?)?([${positive}${negative}])`;
  const match = text.match(new RegExp(form));
  if (!match) return NaN;
  const [degrees, minutes, seconds] = match.slice(1, 4).map(toNumber);
  const angle = degrees + minutes / 60 + seconds / 3600;
  return match[4] === negative ? -angle : angle;
};

const toNumber = (text = '0') => Number(text.replace(',', '.'));

/** `{ lat, lng }` from coordinates or a link as map apps copy them, or null. */
export const readCoordinates = (pasted) => {
  const text = toLatinDigits(tidyLine(pasted)).replace(/،/g, ',').replace(/٫/g, '.');
  const form = DECIMAL_FORMS.find((pattern) => pattern.test(text));
  const [lat, lng] = form
    ? text.match(form).slice(1).map(toNumber)
    : [readAngle(text, 'N', 'S'), readAngle(text, 'E', 'W')];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
};

export const writeCoordinates = ({ lat, lng }) => `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
