import pino from 'pino';

import { allowPreview } from './allowPreview.js';
import { DATABASE_URL } from './databases.js';
import { runDemoBuses } from './demo/buses/demoBuses.js';
import { describeLogins } from './demo/describeLogins.js';
import { prepareDemo } from './demo/prepareDemo.js';
import { ensureDatabase } from './ensureDatabase.js';
import { checkPortIsFree, HOST, LOCAL_API_URL, PORTS } from './network.js';
import { readSecrets } from './readSecrets.js';
import { migrate } from '../server/database/migrate.js';
import { startServer } from '../server/startServer.js';
import { systemClock } from '../server/systemClock.js';

const printingWhatsAppSender = {
  send: async (phone, text, { code }) => console.log(`WhatsApp code for ${phone}: ${code}`),
};

/** Serves the API, with the demo and its buses unless the database holds real data. */
export const startApi = async () => {
  await checkPortIsFree('PORT');
  await ensureDatabase();

  const options = {
    databaseUrl: DATABASE_URL,
    logger: pino({ level: 'warn' }),
    clock: systemClock,
    whatsAppSender: printingWhatsAppSender,
    ...readSecrets(),
  };
  console.log('Preparing the database…\n');
  await migrate(DATABASE_URL, options.logger);
  const hasDemo = await prepareDemo(options);

  const { httpServer, services } = await startServer({ ...options, host: HOST, port: PORTS.PORT });
  allowPreview(httpServer);

  if (hasDemo) {
    await runDemoBuses({ apiUrl: LOCAL_API_URL, services });
    console.log(describeLogins());
  } else {
    console.log('This database holds data of its own, so the demo stays out of it.');
  }
};
