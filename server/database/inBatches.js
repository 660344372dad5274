/**
 * Turns `readMany(ids)`, which gives rows with an `id`, into a look-up of one row. The ids that are
 * asked for while a query is under way share the next one, so a rush costs few queries.
 */
export const inBatches = (readMany) => {
  let lastQuery = Promise.resolve();
  let waiting = null;

  const openBatch = () => {
    const ids = [];
    const query = async () => {
      waiting = null;
      const rows = await readMany(ids);
      return new Map(rows.map((row) => [row.id, row]));
    };
    lastQuery = lastQuery.then(query, query);
    return { ids, rows: lastQuery };
  };

  return async (id) => {
    waiting ??= openBatch();
    waiting.ids.push(id);
    const rows = await waiting.rows;
    return rows.get(id) ?? null;
  };
};
