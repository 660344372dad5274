import { readServerSettings, readWhatsAppSettings } from '../../../server/commands/settings.js';

const REQUIRED = {
  DATABASE_URL: 'postgres://127.0.0.1/mahatta',
  TOKEN_SECRET: '1a'.repeat(32),
  PASS_SIGNING_KEY: '2b'.repeat(32),
};

test('names every missing setting at once', () => {
  expect(() => readServerSettings({})).toThrow(/^DATABASE_URL.*\nTOKEN_SECRET.*\nPASS_SIGNING_KEY/);
});

test.each([
  ['DATABASE_URL', 'localhost'],
  ['TOKEN_SECRET', '1a2b'],
  ['PASS_SIGNING_KEY', 'z'.repeat(64)],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
])('says what %s must be when it is "%s"', (name, value) => {
  expect(() => readServerSettings({ ...REQUIRED, [name]: value })).toThrow(`${name} must be`);
});

test('serves only this machine and trusts no proxy unless told to', () => {
  expect(readServerSettings(REQUIRED)).toMatchObject({ host: '127.0.0.1', trustProxy: 0 });
});

test('takes an empty setting as one that is not set', () => {
  expect(readServerSettings({ ...REQUIRED, PORT: '' }).port).toBe(3000);
});

test.each([
  ['1', 1],
  ['loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
])('takes "%s" as the proxies to trust', (TRUST_PROXY, trustProxy) => {
  expect(readServerSettings({ ...REQUIRED, TRUST_PROXY })).toMatchObject({ trustProxy });
});

test('refuses half of a WhatsApp account', () => {
  expect(() => readWhatsAppSettings({ WHATSAPP_TOKEN: 'abc' })).toThrow(
    'WHATSAPP_PHONE_NUMBER_ID is not set.'
  );
});
