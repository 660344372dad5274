import { at, clock } from '../support/clock.js';
import { newOrganization, newRider } from '../support/people.js';
import { server, setUpServer, visitor } from '../support/server.js';

setUpServer();

test("lists Egypt's 27 governorates in both languages", async () => {
  const { items } = await visitor.call('GET /governorates');

  expect(items).toHaveLength(27);
  expect(items).toContainEqual(expect.objectContaining({ nameAr: 'الجيزة', nameEn: 'Giza' }));
});

test("tells the server's time with every reply", async () => {
  clock.set(at('07:00'));

  const { headers } = await visitor.attempt('GET /no-such-route');

  expect(headers['server-time']).toBe('2027-02-07T05:00:00.000Z');
});

test('names each bad field and its problem', async () => {
  const { body } = await visitor.attempt('POST /auth/login', { phone: '123' });

  expect(body).toMatchObject({
    code: 'invalid_input',
    fields: { phone: 'phone_invalid', password: 'required' },
  });
});

test('tells a wrong value from a missing one', async () => {
  const { body } = await visitor.attempt('POST /auth/register', { riderType: 'Student' });

  expect(body.fields).toMatchObject({ riderType: 'invalid', orgId: 'required' });
});

test('reads a JSON body that is not labelled as one', async () => {
  const { session } = await newRider();

  const response = await fetch(`${server.url}/account`, {
    method: 'PATCH',
    headers: { Authorization: `Bearer ${session.accessToken}` },
    body: JSON.stringify({ name: 'Salma' }),
  });

  expect(await response.json()).toMatchObject({ name: 'Salma' });
});

test('refuses a body that is not JSON', async () => {
  const response = await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: '{"phone":',
  });

  expect(await response.json()).toMatchObject({ code: 'invalid_input' });
});

test("gives riders their organization's payment note", async () => {
  const organization = await newOrganization();
  await organization.admin.call('PATCH /admin/organization', { paymentNote: 'Pay at window 3.' });

  const rider = await newRider({ organization });

  expect(rider.organization.paymentNote).toBe('Pay at window 3.');
});

test("leaves another organization's payment note alone", async () => {
  const outsider = await newRider();
  const { admin } = await newOrganization();

  await admin.call('PATCH /admin/organization', { paymentNote: 'Pay at window 3.' });

  expect((await outsider.call('GET /account')).organization.paymentNote).toBe('');
});
