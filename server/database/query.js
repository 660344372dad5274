const toCamelCase = (column) => column.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/**
 * The rows of a query, with camelCase keys. `db` is the pool or a transaction. The busiest
 * statements are `{ name, text }`, which each connection plans only once.
 */
export const queryAll = async (db, statement, values) => {
  const { rows, fields } = await db.query(statement, values);
  const columns = fields.map(({ name }) => ({ name, key: toCamelCase(name) }));
  return rows.map((row) => Object.fromEntries(columns.map(({ name, key }) => [key, row[name]])));
};

export const queryOne = async (db, statement, values) => {
  const [row] = await queryAll(db, statement, values);
  return row ?? null;
};

/** Runs `work(db)` as one transaction. What must wait for the commit goes in `db.afterCommit`. */
export const inTransaction = async (pool, work) => {
  const client = await pool.connect();
  const followUps = [];
  const db = {
    query: (statement, values) => client.query(statement, values),
    afterCommit: (followUp) => followUps.push(followUp),
  };
  try {
    await client.query('BEGIN');
    const result = await work(db);
    await client.query('COMMIT');
    followUps.forEach((followUp) => followUp());
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
};
