import { PAGE_SIZE } from '../../domain/limits.js';

/** A page's query asks for one extra row, which shows whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

export const wholeList = (items) => ({ items, next: null });

export const pageOf = (rows, cursorOf) => {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, next: rows.length > PAGE_SIZE ? cursorOf(items.at(-1)) : null };
};
