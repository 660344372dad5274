import { randomBytes } from 'node:crypto';
import pino from 'pino';

import { clock, START } from './clock.js';
import { createFakeWhatsAppSender } from './fakeWhatsAppSender.js';
import { createCaller } from '../../dev/createCaller.js';
import { createDatabase, databaseUrlFor } from '../../dev/databases.js';
import { createServer } from '../../server/createServer.js';
import { createPool } from '../../server/database/createPool.js';
import { jobs } from '../../server/jobs.js';

export const SECRETS = { tokenSecret: '1a'.repeat(32), passSigningKey: '2b'.repeat(32) };

export const whatsApp = createFakeWhatsAppSender();

/** Has `url`, `databaseUrl`, `pool`, `services` and `logLines` once the file's tests begin. */
export const server = { logLines: [] };

export const createScratchDatabase = async () => {
  const template = process.env.TEMPLATE_DATABASE;
  const name = `${template}_${randomBytes(6).toString('hex')}`;
  await createDatabase(name, template);
  return databaseUrlFor(name);
};

/** Runs a real server on that database. It has `url`, `pool`, `services` and `stop`. */
export const serveDatabase = async (databaseUrl, secrets = SECRETS) => {
  const logger = pino({}, { write: (line) => server.logLines.push(line) });
  const pool = createPool(databaseUrl, logger);
  const running = createServer({ pool, clock, logger, whatsAppSender: whatsApp, ...secrets });
  const port = await running.listen(0, '127.0.0.1');
  const stop = async () => {
    await running.close();
    await pool.end();
  };
  return { url: `http://127.0.0.1:${port}`, databaseUrl, pool, services: running.services, stop };
};

/** Runs the real server on a scratch database for the tests of one file. */
export const setUpServer = () => {
  beforeAll(async () => {
    Object.assign(server, await serveDatabase(await createScratchDatabase()));
  });
  beforeEach(() => clock.set(START));
  afterAll(() => server.stop());
};

/** Puts a new server, with nothing in its memory, in the place of the file's server. */
export const restartServer = async (secrets) => {
  await server.stop();
  Object.assign(server, await serveDatabase(server.databaseUrl, secrets));
};

export const callerWith = (token) => createCaller(server.url, token);

export const visitor = {
  attempt: (route, body) => callerWith(null).attempt(route, body),
  call: (route, body) => callerWith(null).call(route, body),
};

export const runJobs = async () => {
  for (const job of jobs) await job.run(server.services);
};
