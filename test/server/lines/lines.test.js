import { randomUUID } from 'node:crypto';

import { governorateNamed, newLine, newSupervisor } from '../../support/lines.js';
import { newOrganization, newRider } from '../../support/people.js';
import { setUpServer } from '../../support/server.js';
import { unpaidRider } from '../../support/subscriptions.js';
import { newTrip, runningTrip } from '../../support/trips.js';

setUpServer();

const lineForm = async (fields) => {
  const { id: governorateId } = await governorateNamed('Cairo');
  return { governorateId, name: 'Maadi', direction: 'to_site', ...fields };
};

const namesIn = ({ items }) => items.map((line) => line.name);

test("lists only the organization's lines in the chosen governorate", async () => {
  const organization = await newOrganization();
  const { governorateId } = await newLine({ organization, governorate: 'Giza', name: 'Haram' });
  await newLine({ organization, governorate: 'Cairo' });
  await newLine({ governorate: 'Giza' });
  const rider = await newRider({ organization });

  const lines = await rider.call(`GET /lines?governorateId=${governorateId}`);

  expect(namesIn(lines)).toEqual(['Haram']);
});

test("gives a line's stop count and monthly fee", async () => {
  expect(await newLine()).toMatchObject({ stopCount: 4, monthlyPrice: 600, currency: 'EGP' });
});

test('says which lines have a bus running', async () => {
  const { organization } = await newLine();
  await runningTrip({ line: await newLine({ organization }) });

  const { items } = await organization.admin.call('GET /lines');

  expect(items.map((line) => line.running)).toEqual([false, true]);
});

test('lists an inactive line only in the admin area', async () => {
  const line = await newLine();
  const { admin } = line.organization;

  await admin.call(`PATCH /admin/lines/${line.id}`, { active: false });

  expect(namesIn(await admin.call('GET /lines'))).toEqual([]);
  expect(namesIn(await admin.call('GET /admin/lines'))).toEqual([line.name]);
});

test('lists as supervised only the lines of a supervisor', async () => {
  const { organization } = await newLine({ name: 'Maadi' });
  const supervisor = await newSupervisor({ line: await newLine({ organization, name: 'Haram' }) });

  expect(namesIn(await supervisor.call('GET /lines/supervised'))).toEqual(['Haram']);
});

test('lists every line as supervised for an admin', async () => {
  const { organization } = await newLine({ name: 'Maadi' });

  expect(namesIn(await organization.admin.call('GET /lines/supervised'))).toEqual(['Maadi']);
});

test('gives lines added together the next numbers and colours of their own', async () => {
  const { admin } = await newOrganization();
  const form = await lineForm();

  const lines = await Promise.all([1, 2, 3].map(() => admin.call('POST /admin/lines', form)));

  expect(lines.map((line) => line.number).sort()).toEqual([1, 2, 3]);
  expect(new Set(lines.map((line) => line.color)).size).toBe(3);
});

test('answers an id sent again with the first line', async () => {
  const { admin } = await newOrganization();
  const form = await lineForm({ id: randomUUID() });
  const first = await admin.call('POST /admin/lines', form);

  expect(await admin.call('POST /admin/lines', { ...form, name: 'Haram' })).toEqual(first);
});

test("does not answer with another organization's line when given its id", async () => {
  const { admin } = await newOrganization();
  const { id } = await newLine();

  const { status } = await admin.attempt('POST /admin/lines', await lineForm({ id }));

  expect(status).toBe(404);
});

test('refuses a governorate that does not exist', async () => {
  const { admin } = await newOrganization();
  const form = await lineForm({ governorateId: randomUUID() });

  const { status } = await admin.attempt('POST /admin/lines', form);

  expect(status).toBe(404);
});

test('deletes a line along with trips that never ran', async () => {
  const line = await newLine();
  const { admin } = line.organization;
  await newTrip({ line });

  await admin.call(`DELETE /admin/lines/${line.id}`);

  expect(namesIn(await admin.call('GET /admin/lines'))).toEqual([]);
});

test('keeps a line that has subscriptions', async () => {
  const { line } = await unpaidRider();

  const { body } = await line.organization.admin.attempt(`DELETE /admin/lines/${line.id}`);

  expect(body).toMatchObject({ code: 'in_use', usedBy: 'subscriptions', count: 1 });
});

test('keeps a line on which a trip has run', async () => {
  const { line } = await runningTrip();

  const { body } = await line.organization.admin.attempt(`DELETE /admin/lines/${line.id}`);

  expect(body).toMatchObject({ code: 'in_use', usedBy: 'trips', count: 1 });
});
