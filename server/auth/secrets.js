import { randomBytes, randomInt } from 'node:crypto';

export const randomSecret = () => randomBytes(32).toString('base64url');

export const randomDigits = (length) => String(randomInt(10 ** length)).padStart(length, '0');
