import pino from 'pino';

import { createDatabase, databaseUrlFor } from '../../dev/databases.js';
import { migrate } from '../../server/database/migrate.js';

await createDatabase(process.env.TEMPLATE_DATABASE);
await migrate(databaseUrlFor(process.env.TEMPLATE_DATABASE), pino());
