import { z } from 'zod';

const SECRET_RULE = 'must be 64 hex digits, such as `openssl rand -hex 32` prints';
const DATABASE_RULE = 'must be an address such as postgres://user:password@host/database';
const PORT_RULE = 'must be a port number';
const PROXY_RULE = 'must be the number of proxies in front of the server, or their addresses';
const WHATSAPP_RULE = 'is needed with the other WhatsApp settings';

const secret = z.string(SECRET_RULE).regex(/^[0-9a-f]{64}$/i, SECRET_RULE);
const wholeNumber = (rule) => z.string().regex(/^\d+$/, rule).transform(Number);

const proxyAddress = z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const isProxyAddress = (text) => proxyAddress.safeParse(text.trim()).success;
const proxyAddresses = z
  .string()
  .refine((list) => list.split(',').every(isProxyAddress), PROXY_RULE);

const databaseSchema = z.object({
  DATABASE_URL: z.string(DATABASE_RULE).regex(/^postgres(ql)?:\/\//, DATABASE_RULE),
});

const serverSchema = databaseSchema.extend({
  TOKEN_SECRET: secret,
  PASS_SIGNING_KEY: secret,
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(PORT_RULE).pipe(z.number().max(65_535, PORT_RULE)).default(3000),
  TRUST_PROXY: z.union([wholeNumber(PROXY_RULE), proxyAddresses], PROXY_RULE).default(0),
});

const whatsAppSchema = z.object({
  WHATSAPP_TOKEN: z.string(WHATSAPP_RULE),
  WHATSAPP_PHONE_NUMBER_ID: z.string(WHATSAPP_RULE),
  WHATSAPP_TEMPLATE: z.string().default('mahatta_reset_code'),
  WHATSAPP_API_URL: z
    .url({ protocol: /^https?$/, error: 'must be a web address' })
    .default('https://graph.facebook.com/v24.0'),
});

/** Gives the checked settings, or throws one line for each that is missing or bad. */
const read = (schema, environment) => {
  // A line such as `PORT=` in an environment file means that it is not set.
  const filled = Object.entries(environment).filter(([, value]) => value !== '');
  const { success, data, error } = schema.safeParse(Object.fromEntries(filled));
  if (success) return data;

  const problems = error.issues.map(({ path: [name], message }) =>
    environment[name] ? `${name} ${message}.` : `${name} is not set. It ${message}.`
  );
  throw new Error(problems.join('\n'));
};

export const readDatabaseUrl = (environment) => read(databaseSchema, environment).DATABASE_URL;

export const readServerSettings = (environment) => {
  const settings = read(serverSchema, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    tokenSecret: settings.TOKEN_SECRET,
    passSigningKey: settings.PASS_SIGNING_KEY,
    host: settings.HOST,
    port: settings.PORT,
    trustProxy: settings.TRUST_PROXY,
  };
};

/** Null where WhatsApp is not set up. */
export const readWhatsAppSettings = (environment) => {
  if (!environment.WHATSAPP_TOKEN && !environment.WHATSAPP_PHONE_NUMBER_ID) return null;

  const settings = read(whatsAppSchema, environment);
  return {
    token: settings.WHATSAPP_TOKEN,
    phoneNumberId: settings.WHATSAPP_PHONE_NUMBER_ID,
    template: settings.WHATSAPP_TEMPLATE,
    apiUrl: settings.WHATSAPP_API_URL.replace(/\/$/, ''),
  };
};
