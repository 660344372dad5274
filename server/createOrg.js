import { z } from 'zod';

import { askPassword } from './commands/askPassword.js';
import { readOptions } from './commands/readOptions.js';
import { runCommand } from './commands/runCommand.js';
import { readDatabaseUrl } from './commands/settings.js';
import { withDatabase } from './commands/withDatabase.js';
import { createOrganization } from './organizations/createOrganization.js';
import { systemClock } from './systemClock.js';
import { MAX_NAME_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../domain/limits.js';
import * as field from '../domain/schemas/fields.js';

const readTimeZone = (timeZone) => {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
};

const OPTIONS = {
  name: { schema: field.name, rule: `a name of up to ${MAX_NAME_LENGTH} characters` },
  type: { schema: z.enum(['university', 'company']), rule: '"university" or "company"' },
  'time-zone': {
    schema: field.readWith(readTimeZone).default('Africa/Cairo'),
    rule: 'a time zone such as Africa/Cairo',
  },
  'admin-name': { schema: field.name, rule: `a name of up to ${MAX_NAME_LENGTH} characters` },
  'admin-phone': { schema: field.phone, rule: 'a mobile number such as 01012345678' },
};

const readPassword = async () => {
  const password = process.env.ADMIN_PASSWORD || (await askPassword());
  if (field.newPassword.safeParse(password).success) return password;
  throw new Error(
    `The password needs ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`
  );
};

await runCommand(async () => {
  const options = readOptions(OPTIONS);
  const databaseUrl = readDatabaseUrl(process.env);
  const admin = {
    name: options['admin-name'],
    phone: options['admin-phone'],
    password: await readPassword(),
  };
  const organization = {
    name: options.name,
    type: options.type,
    timeZone: options['time-zone'],
    admin,
  };

  await withDatabase(databaseUrl, (pool) =>
    createOrganization(organization, { pool, clock: systemClock })
  );
  console.log(`Created ${organization.name}. Its admin signs in to the app with ${admin.phone}.`);
});
