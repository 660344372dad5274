import { readOptions } from './commands/readOptions.js';
import { runCommand } from './commands/runCommand.js';
import { readDatabaseUrl } from './commands/settings.js';
import { withDatabase } from './commands/withDatabase.js';
import { queryOne } from './database/query.js';
import { ACCOUNT_CODE_LENGTH } from '../domain/limits.js';
import * as field from '../domain/schemas/fields.js';

// Registering does not prove a phone number, so the account code says who is meant.
const OPTIONS = {
  phone: { schema: field.phone, rule: "a registered user's mobile number" },
  'account-code': {
    schema: field.digitCode(ACCOUNT_CODE_LENGTH),
    rule: `the ${ACCOUNT_CODE_LENGTH} digits shown in that user's Settings`,
  },
};

const makeAdmin = (pool, options) =>
  queryOne(
    pool,
    `UPDATE users SET role = 'admin' FROM organizations
     WHERE organizations.id = org_id AND phone = $1 AND account_code = $2
     RETURNING users.name, organizations.name AS organization_name`,
    [options.phone, options['account-code']]
  );

await runCommand(async () => {
  const options = readOptions(OPTIONS);
  const databaseUrl = readDatabaseUrl(process.env);

  const admin = await withDatabase(databaseUrl, (pool) => makeAdmin(pool, options));
  if (!admin) throw new Error('No user has that phone number and account code.');
  console.log(`${admin.name} is now an admin of ${admin.organizationName}.`);
});
