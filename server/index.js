import { once } from 'node:events';
import pino from 'pino';

import { createWhatsAppSender } from './auth/reset/createWhatsAppSender.js';
import { runCommand } from './commands/runCommand.js';
import { readServerSettings, readWhatsAppSettings } from './commands/settings.js';
import { startServer } from './startServer.js';
import { systemClock } from './systemClock.js';

await runCommand(async () => {
  const settings = readServerSettings(process.env);
  const whatsAppSettings = readWhatsAppSettings(process.env);
  const whatsAppSender = whatsAppSettings && createWhatsAppSender(whatsAppSettings);
  const logger = pino();

  const server = await startServer({ ...settings, logger, clock: systemClock, whatsAppSender });
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ host: settings.host, port: server.port }, 'Listening');
  if (!whatsAppSender) logger.warn('WhatsApp is not set up, so nobody can reset a password');

  await stopSignal;
  logger.info('Stopping');
  await server.stop();
});
