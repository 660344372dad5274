import { seedOrganization } from './seedOrganization.js';
import { queryAll, queryOne } from '../../../server/database/query.js';
import { DEMO_ORGANIZATIONS } from '../data/organizations.js';

// The mark is a comment on a table, so that the product's schema holds nothing of the demo.
const BEGUN = 'Demo data, unfinished';
const FINISHED = 'Demo data';

const setMark = (pool, mark) => pool.query(`COMMENT ON TABLE organizations IS '${mark}'`);

const isDemoName = ({ name }) => DEMO_ORGANIZATIONS.some((demo) => demo.name === name);

/** 'empty', 'unfinished demo', 'demo', or 'real' as soon as it holds anything else. */
const readContents = async (pool) => {
  const organizations = await queryAll(pool, 'SELECT name FROM organizations');
  if (organizations.length === 0) return 'empty';
  if (!organizations.every(isDemoName)) return 'real';

  const { mark } = await queryOne(
    pool,
    `SELECT obj_description('organizations'::regclass, 'pg_class') AS mark`
  );
  return { [BEGUN]: 'unfinished demo', [FINISHED]: 'demo' }[mark] ?? 'real';
};

/** Gives whether the database now holds the demo. A seed that was cut short starts over. */
export const seedIfEmpty = async (pastApi) => {
  const { pool } = pastApi.services;
  const contents = await readContents(pool);
  if (contents === 'real') return false;
  if (contents === 'demo') return true;

  await pool.query('TRUNCATE organizations CASCADE');
  await setMark(pool, BEGUN);
  for (const organization of DEMO_ORGANIZATIONS) await seedOrganization(organization, pastApi);
  await setMark(pool, FINISHED);
  return true;
};
