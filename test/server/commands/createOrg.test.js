import { createDatabase, databaseUrlFor } from '../../../dev/databases.js';
import { newOrganization, newPhone, newRider, PASSWORD, signIn } from '../../support/people.js';
import { runScript } from '../../support/processes.js';
import { server, setUpServer } from '../../support/server.js';

setUpServer();

describe('create-org', () => {
  const createOrg = (options, { input, ...settings } = {}) =>
    runScript(
      'server/createOrg.js',
      {
        name: 'Nile',
        type: 'company',
        'admin-name': 'Hoda',
        'admin-phone': newPhone(),
        ...options,
      },
      {
        settings: { DATABASE_URL: server.databaseUrl, ADMIN_PASSWORD: PASSWORD, ...settings },
        input,
      }
    );

  test('makes an organization whose admin signs in with the password that it asked for', async () => {
    const phone = newPhone();

    await createOrg(
      { name: 'Delta Textiles', 'admin-phone': phone },
      { ADMIN_PASSWORD: undefined, input: 'typed by hand\n' }
    );

    const admin = await signIn({ phone, password: 'typed by hand' });
    expect(admin).toMatchObject({ role: 'admin', organization: { name: 'Delta Textiles' } });
  });

  test('works on an empty database', async () => {
    const name = `${process.env.TEMPLATE_DATABASE}_empty`;
    await createDatabase(name);

    const result = await createOrg({}, { DATABASE_URL: databaseUrlFor(name) });

    expect(result).toMatchObject({ exitCode: 0, errors: '' });
  });

  test('says what each bad option needs', async () => {
    const { errors } = await createOrg({ 'time-zone': 'Cairo', 'admin-phone': '123' });

    expect(errors.trim().split('\n')).toEqual([
      '--time-zone needs a time zone such as Africa/Cairo.',
      '--admin-phone needs a mobile number such as 01012345678.',
    ]);
  });

  test('refuses a short password', async () => {
    const { errors } = await createOrg({}, { ADMIN_PASSWORD: 'short' });

    expect(errors).toMatch('The password needs 8 to 200 characters.');
  });

  test('refuses a name that is taken', async () => {
    const { name } = await newOrganization();

    const { errors } = await createOrg({ name });

    expect(errors).toMatch(`There is already an organization named ${name}.`);
  });
});

describe('add-admin', () => {
  const addAdmin = ({ phone, accountCode }) =>
    runScript(
      'server/addAdmin.js',
      { phone, 'account-code': accountCode },
      { settings: { DATABASE_URL: server.databaseUrl } }
    );

  test('makes a registered user an admin', async () => {
    const rider = await newRider();

    await addAdmin(rider);

    expect(await rider.call('GET /account')).toMatchObject({ role: 'admin' });
  });

  test('refuses the wrong account code', async () => {
    const { phone, accountCode } = await newRider();

    const { errors } = await addAdmin({
      phone,
      accountCode: accountCode === '000000' ? '111111' : '000000',
    });

    expect(errors).toMatch('No user has that phone number and account code.');
  });
});
