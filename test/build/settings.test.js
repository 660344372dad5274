import { readSettings } from '../../config/readSettings.js';

const developmentWith = (env) =>
  readSettings({ env: { NODE_ENV: 'development', ...env }, argv: [] });
const releaseWith = (env) => readSettings({ env: { NODE_ENV: 'production', ...env }, argv: [] });

test('a release fails without an API address', () => {
  expect(() => releaseWith({})).toThrow(/API_URL .* not set/);
});

test.each(['http://bus.example', 'bus.example', 'https://'])(
  'a release fails with %s',
  (API_URL) => {
    expect(() => releaseWith({ API_URL })).toThrow(`https:// address, but it is ${API_URL}`);
  }
);

test('a native release fails even if the shell calls it development', () => {
  const gradle = { env: { NODE_ENV: 'development' }, argv: ['export:embed', '--dev', 'false'] };

  expect(() => readSettings(gradle)).toThrow('API_URL');
});

test('a release takes an HTTPS address as it was pasted', () => {
  expect(releaseWith({ API_URL: ' https://bus.example/ ' }).apiUrl).toBe('https://bus.example');
});

test('development needs no settings', () => {
  expect(developmentWith({}).apiUrl).toBe('http://localhost:3000');
});

test('development takes a plain HTTP address', () => {
  expect(developmentWith({ API_URL: 'http://127.0.0.1:4000' }).apiUrl).toBe(
    'http://127.0.0.1:4000'
  );
});

test('an empty setting counts as not set', () => {
  expect(developmentWith({ SENTRY_DSN: '' }).sentryDsn).toBeUndefined();
});
