import { tidyLine, toLatinDigits } from './typing.js';

const COMPASS_LETTERS = {
  شمال: 'N',
  جنوب: 'S',
  شرق: 'E',
  غرب: 'W',
};
const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const DECIMAL = String.raw`(-?\d{1,3}[.,]\d+)`;
// A link writes the comma as %2C, and a space as + or %20.
const PAIR_IN_LINK = `${DECIMAL}(?:,|%2C)(?:[+ ]|%20)?${DECIMAL}`;

// In order of trust: a map link's pin comes before the centre of its view. Of several pins, the
// last is the chosen place, and the others were looked at before it.
const DECIMAL_FORMS = [
  new RegExp(`^[(]?${DECIMAL}°?[,; ]+${DECIMAL}°?[)]?$`),
  new RegExp(`^.*!3d${DECIMAL}!4d${DECIMAL}`),
  new RegExp(`[?&](?:q|query|destination|coordinate)=(?:loc:)?${PAIR_IN_LINK}`, 'i'),
  new RegExp(`/(?:place|search)/${PAIR_IN_LINK}`, 'i'),
  new RegExp(`[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`),
  new RegExp(`(?:geo:|[?&]ll=|/@)${PAIR_IN_LINK}`, 'i'),
];

/** One half of 30°02'39.8"N 31°14'08.5"E or of 30.0444° N, 31.2357° E. */
const readAngle = (text, positive, negative) => {
  const form = `(${NUMBER}) ?° ?(?:(${NUMBER})['′‘’] ?)?(?:(${NUMBER})(?:["″“”]|'') ?)?([${positive}${negative}])`;
  const match = text.match(new RegExp(form));
  if (!match) return NaN;
  const [degrees, minutes, seconds] = match.slice(1, 4).map(toNumber);
  const angle = degrees + minutes / 60 + seconds / 3600;
  return match[4] === negative ? -angle : angle;
};

const toNumber = (text = '0') => Number(text.replace(',', '.'));

const toLatinNotation = (text) =>
  toLatinDigits(text)
    .replace(/،/g, ',')
    .replace(/٫/g, '.')
    .replace(/شمال|جنوب|شرق|غرب/g, (word) => COMPASS_LETTERS[word]);

/** `{ lat, lng }` from coordinates or a link as map apps copy them, or null. */
export const readCoordinates = (pasted) => {
  const text = toLatinNotation(tidyLine(pasted));
  const form = DECIMAL_FORMS.find((pattern) => pattern.test(text));
  const [lat, lng] = form
    ? text.match(form).slice(1).map(toNumber)
    : [readAngle(text, 'N', 'S'), readAngle(text, 'E', 'W')];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
};

export const writeCoordinates = ({ lat, lng }) => `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
