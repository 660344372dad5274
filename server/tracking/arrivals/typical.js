/** With fewer values than this, a freak cannot be told from the rest. */
export const FEWEST_VALUES = 3;

/** The mean of the middle half, so that neither extreme ever counts. */
export const typical = (values) => {
  const trimmed = Math.max(Math.floor(values.length / 4), 1);
  const middle = values.toSorted((a, b) => a - b).slice(trimmed, -trimmed);
  return middle.reduce((sum, value) => sum + value) / middle.length;
};
