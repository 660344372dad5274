import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// OWASP's settings for argon2id, which is the library's default variant.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

// More hashes at once would take the processor from position delivery.
const twoAtATime = pLimit(2);

export const hashPassword = (password) => twoAtATime(() => hash(password, COST));

export const matchesHash = (password, passwordHash) =>
  twoAtATime(() => verify(passwordHash, password));
