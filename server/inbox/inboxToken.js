import { addYears } from 'date-fns/addYears';

import { queryOne } from '../database/query.js';
import { signedOut } from '../http/Refusal.js';

// The token ends with its session, so its own date only has to be later than that.
const TOKEN_YEARS = 10;

/** A token for the phone's background check, which can read unread alerts and nothing else. */
export const issueInboxToken = async ({ sessionId }, { tokens, clock }) => ({
  inboxToken: await tokens.sign('inbox', { sessionId }, addYears(clock.now(), TOKEN_YEARS)),
});

export const inboxTokenHolder = async ({ token }, { pool, tokens }) => {
  const { sessionId } = await tokens.verify('inbox', token);
  const user = await queryOne(pool, 'SELECT user_id AS id FROM sessions WHERE id = $1', [
    sessionId,
  ]);
  if (!user) throw signedOut();
  return { user };
};
