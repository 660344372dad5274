import { LEFT_BEHIND_LIFE } from './lifetimes.js';
import { closeSockets } from './sessions.js';
import { before, DAY } from '../../domain/time.js';
import { queryAll } from '../database/query.js';

export const MAX_SESSIONS_PER_FINGERPRINT = 50;

/** Every fingerprint sign-in starts a session and leaves the phone's last one behind. */
export const endSessionsLeftBehind = async ({ pool, clock, io }) => {
  const ended = await queryAll(
    pool,
    `WITH ranked AS (
       SELECT id, row_number() OVER (PARTITION BY fingerprint_id ORDER BY last_used_at DESC) AS place
       FROM sessions WHERE fingerprint_id IS NOT NULL
     )
     DELETE FROM sessions USING ranked
     WHERE sessions.id = ranked.id AND place > 1 AND (last_used_at <= $1 OR place > $2)
     RETURNING sessions.id`,
    [before(clock.now(), LEFT_BEHIND_LIFE), MAX_SESSIONS_PER_FINGERPRINT]
  );
  closeSockets(io, ended);
};

export const deleteLapsedSignIns = async ({ pool, clock, io }) => {
  const now = clock.now();
  const ended = await queryAll(pool, 'DELETE FROM sessions WHERE expires_at <= $1 RETURNING id', [
    now,
  ]);
  closeSockets(io, ended);

  await pool.query('DELETE FROM fingerprints WHERE expires_at <= $1', [now]);
  // A reset request counts the day's sends, so it stays for a day after its last wait.
  await pool.query(
    'DELETE FROM reset_requests WHERE greatest(next_allowed_at, sending_until) <= $1',
    [before(now, DAY)]
  );
};
