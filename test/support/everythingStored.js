import { server } from './server.js';

/** Every row of every table, as one text to search. */
export const everythingStored = async () => {
  const { rows } = await server.pool.query(
    "SELECT schema_to_xml('public', false, false, '') AS everything"
  );
  return rows[0].everything;
};
