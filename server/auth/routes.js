import { anyone } from './access.js';
import { hashPassword, matchesHash } from './passwords.js';
import { registerSchema, signInSchema } from '../../domain/schemas/auth.js';
import { MINUTE } from '../../domain/time.js';
import { createUser, readUser } from '../account/users.js';
import { queryOne } from '../database/query.js';
import { Refusal } from '../http/Refusal.js';

const ACCESS_TOKEN_LIFE = 15 * MINUTE;

const startSession = async (userId, { pool, clock, tokens }) => {
  const now = clock.now();
  const session = await queryOne(
    pool,
    'INSERT INTO sessions (user_id, last_used_at) VALUES ($1, $2) RETURNING id',
    [userId, now]
  );
  const expiresAt = new Date(now.getTime() + ACCESS_TOKEN_LIFE);
  return {
    accessToken: await tokens.sign('access', { sessionId: session.id }, expiresAt),
    user: await readUser(pool, userId, now),
  };
};

export const authRoutes = [
  {
    route: 'POST /auth/register',
    access: anyone,
    body: registerSchema,
    handle: async ({ body }, services) => {
      const userId = await createUser(services.pool, {
        ...body,
        passwordHash: await hashPassword(body.password),
        role: 'rider',
        createdAt: services.clock.now(),
      });
      return startSession(userId, services);
    },
  },
  {
    route: 'POST /auth/login',
    access: anyone,
    body: signInSchema,
    handle: async ({ body }, services) => {
      const user = await queryOne(
        services.pool,
        'SELECT id, password_hash FROM users WHERE phone = $1',
        [body.phone]
      );
      if (!user || !(await matchesHash(body.password, user.passwordHash))) {
        throw new Refusal(401, 'wrong_credentials', 'The phone number or password is wrong.');
      }
      return startSession(user.id, services);
    },
  },
];
