import { createCaller } from '../../../dev/createCaller.js';
import { newRider } from '../../support/people.js';
import { runScript, SERVER_SETTINGS, startServerProcess } from '../../support/processes.js';
import { server, setUpServer } from '../../support/server.js';
import { ACCEPTED, setUpWhatsAppMock } from '../../support/whatsAppMock.js';

setUpServer();
const whatsApp = setUpWhatsAppMock();

const failToStart = (settings) =>
  runScript(
    'server/index.js',
    {},
    { settings: { ...SERVER_SETTINGS, DATABASE_URL: server.databaseUrl, ...settings } }
  );

test('refuses to start without a setting, and names it', async () => {
  const { exitCode, errors } = await failToStart({ TOKEN_SECRET: undefined });

  expect(exitCode).toBe(1);
  expect(errors).toMatch('TOKEN_SECRET is not set.');
});

test('ends with a sentence when its port is taken', async () => {
  const { exitCode, errors } = await failToStart({ PORT: new URL(server.url).port });

  expect(exitCode).toBe(1);
  expect(errors).toMatch("Can't listen on that HOST and PORT");
});

describe('once it listens', () => {
  let production;

  const start = async (settings) => {
    production = await startServerProcess({ DATABASE_URL: server.databaseUrl, ...settings });
    return createCaller(production.url);
  };

  afterEach(() => production.stop());

  test('answers a reset request with a 502 if WhatsApp is not set up', async () => {
    const { phone } = await newRider();
    const visitor = await start();

    const reply = await visitor.attempt('POST /auth/reset/request', { phone });

    expect(reply).toMatchObject({ status: 502, body: { code: 'send_failed' } });
  });

  test('finishes the request under way on SIGTERM, and takes no other', async () => {
    const { phone } = await newRider();
    const visitor = await start({
      WHATSAPP_API_URL: whatsApp.url(),
      WHATSAPP_TOKEN: 'abc',
      WHATSAPP_PHONE_NUMBER_ID: '555',
    });
    const underWay = visitor.attempt('POST /auth/reset/request', { phone });
    const message = await whatsApp.nextMessage();

    const exitCode = production.stop('SIGTERM');
    await production.nextLogEntry('Stopping');
    message.answer(200, ACCEPTED);

    expect(await underWay).toMatchObject({ status: 200 });
    await expect(visitor.attempt('GET /health')).rejects.toThrow();
    expect(await exitCode).toBe(0);
  });
});
