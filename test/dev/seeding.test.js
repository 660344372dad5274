import { startDemoOn } from './support.js';
import { company } from '../../dev/demo/data/company.js';
import { queryAll } from '../../server/database/query.js';
import { createOrganization } from '../../server/organizations/createOrganization.js';
import { PASSWORD } from '../support/people.js';
import { createScratchDatabase, serveDatabase } from '../support/server.js';

let server;

beforeEach(async () => {
  server = await serveDatabase(await createScratchDatabase());
});

afterEach(() => server.stop());

const addRealOrganization = (name) => {
  const admin = { name: 'Hoda Samir', phone: '+201200000001', password: PASSWORD };
  return createOrganization(
    { name, type: 'company', timeZone: 'Africa/Cairo', admin },
    server.services
  );
};

const organizations = () => queryAll(server.pool, 'SELECT id, name FROM organizations');

const cutASeedShort = async () => {
  await server.pool.query('ALTER TABLE plans RENAME TO missing');
  await expect(startDemoOn(server)).rejects.toThrow();
  await server.pool.query('ALTER TABLE missing RENAME TO plans');
};

test.each(['Delta Textiles', company.name])(
  'no test login joins the real data of %s',
  async (name) => {
    await addRealOrganization(name);

    const hasDemo = await startDemoOn(server);

    expect(hasDemo).toBe(false);
    const { rows } = await server.pool.query('SELECT name FROM users');
    expect(rows).toEqual([{ name: 'Hoda Samir' }]);
  }
);

test('a seed that was cut short is thrown away and begun again', async () => {
  await cutASeedShort();
  const [first] = await organizations();

  await cutASeedShort();

  expect(await organizations()).toEqual([
    { name: first.name, id: expect.not.stringMatching(first.id) },
  ]);
});

test('real data added after a seed was cut short is kept', async () => {
  await cutASeedShort();
  await addRealOrganization('Delta Textiles');

  await startDemoOn(server);

  expect(await organizations()).toContainEqual(expect.objectContaining({ name: 'Delta Textiles' }));
});
