import { createHash, randomBytes, randomInt } from 'node:crypto';

export const randomSecret = () => randomBytes(32).toString('base64url');

export const randomDigits = (length) => String(randomInt(10 ** length)).padStart(length, '0');

/** For long random secrets only. What can be guessed needs `tokens.keyedHash` or argon2. */
export const hashSecret = (secret) => createHash('sha256').update(secret).digest('base64url');
