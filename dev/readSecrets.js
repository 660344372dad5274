import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';

const FOLDER = new URL('../.expo/', import.meta.url);
const FILE = new URL('api-secrets.json', FOLDER);

const newSecret = () => randomBytes(32).toString('hex');

/** The dev API is open to the local network, so each checkout makes and keeps secrets of its own. */
export const readSecrets = () => {
  if (!existsSync(FILE)) {
    const secrets = { tokenSecret: newSecret(), passSigningKey: newSecret() };
    mkdirSync(FOLDER, { recursive: true });
    writeFileSync(FILE, JSON.stringify(secrets), { mode: 0o600 });
  }
  return JSON.parse(readFileSync(FILE, 'utf8'));
};
