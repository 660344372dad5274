import { PAGE_SIZE } from '../../domain/limits.js';

/** A page's query asks for one extra row, which shows whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

export const wholeList = (items) => ({ items, next: null });

export const pageOf = (rows, cursorOf) => {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, next: rows.length > PAGE_SIZE ? cursorOf(items.at(-1)) : null };
};

/** A page of rows in the order of their `serial`, which the API shows only as the cursor. */
export const pageBySerial = (rows) => {
  const { items, next } = pageOf(rows, (row) => String(row.serial));
  return { items: items.map(({ serial, ...item }) => item), next };
};
