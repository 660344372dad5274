import pino from 'pino';

import { prepareDemo } from '../../dev/demo/prepareDemo.js';
import { clock } from '../support/clock.js';
import { SECRETS, whatsApp } from '../support/server.js';

/** What `npm run dev` does to a database as it starts. */
export const startDemoOn = ({ databaseUrl }) =>
  prepareDemo({
    databaseUrl,
    clock,
    logger: pino({ level: 'silent' }),
    whatsAppSender: whatsApp,
    ...SECRETS,
  });
