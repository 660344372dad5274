import { appoint, newLine, newSupervisor } from '../../support/lines.js';
import { newRider } from '../../support/people.js';
import { setUpServer } from '../../support/server.js';

setUpServer();

let line;
let organization;

beforeEach(async () => {
  line = await newLine();
  organization = line.organization;
});

const roleOf = async (person) => (await person.call('GET /account')).role;

const dismiss = (person, from) =>
  organization.admin.call(`DELETE /admin/lines/${from.id}/supervisors/${person.id}`);

const attemptToAppoint = (phone, accountCode) =>
  organization.admin.attempt(`POST /admin/lines/${line.id}/supervisors`, { phone, accountCode });

test('lists a rider appointed twice as one supervisor', async () => {
  const rider = await newRider({ organization });

  await appoint(rider, line);
  await appoint(rider, line);

  const { items } = await organization.admin.call(`GET /admin/lines/${line.id}/supervisors`);
  expect(items).toEqual([
    { id: rider.id, name: rider.name, phone: rider.phone, role: 'supervisor' },
  ]);
});

test('refuses a phone with the wrong account code', async () => {
  const { phone, accountCode } = await newRider({ organization });

  const { body } = await attemptToAppoint(phone, accountCode === '111111' ? '222222' : '111111');

  expect(body.code).toBe('account_not_matched');
});

test('refuses a user of another organization', async () => {
  const { phone, accountCode } = await newRider();

  const { body } = await attemptToAppoint(phone, accountCode);

  expect(body.code).toBe('account_not_matched');
});

test('shuts a supervisor out as soon as they lose their last line', async () => {
  const supervisor = await newSupervisor({ line });

  await dismiss(supervisor, line);

  expect(await supervisor.attempt('GET /receipts')).toMatchObject({ status: 403 });
});

test('keeps the role of a supervisor who has another line', async () => {
  const supervisor = await newSupervisor({ line });
  await appoint(supervisor, await newLine({ organization }));

  await dismiss(supervisor, line);

  expect(await roleOf(supervisor)).toBe('supervisor');
});

test('makes a rider of a supervisor who loses both lines at once', async () => {
  const supervisor = await newSupervisor({ line });
  const otherLine = await newLine({ organization });
  await appoint(supervisor, otherLine);

  await Promise.all([dismiss(supervisor, line), dismiss(supervisor, otherLine)]);

  expect(await roleOf(supervisor)).toBe('rider');
});

test('makes a rider of a supervisor whose only line is deleted', async () => {
  const supervisor = await newSupervisor({ line });

  await organization.admin.call(`DELETE /admin/lines/${line.id}`);

  expect(await roleOf(supervisor)).toBe('rider');
});

test('leaves an admin an admin', async () => {
  await appoint(organization.admin, line);
  await dismiss(organization.admin, line);

  expect(await roleOf(organization.admin)).toBe('admin');
});
