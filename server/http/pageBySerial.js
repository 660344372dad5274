import { pageOf } from './lists.js';

/** A page of rows in the order of their `serial`, which the API shows only as the cursor. */
export const pageBySerial = (rows) => {
  const { items, next } = pageOf(rows, (row) => String(row.serial));
  return { items: items.map(({ serial, ...item }) => item), next };
};
