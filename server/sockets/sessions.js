import { SECOND } from '../../domain/time.js';
import { queryAll } from '../database/query.js';

const SELECT_SESSIONS = {
  name: 'read sessions',
  // Every connecting socket waits behind this query, so it may not hang.
  query_timeout: 10 * SECOND,
  text: `
    SELECT sessions.id, user_id, org_id, time_zone
    FROM sessions
    JOIN users ON users.id = user_id
    JOIN organizations ON organizations.id = org_id
    WHERE sessions.id = ANY($1)`,
};

export const readSessions = (db, sessionIds) => queryAll(db, SELECT_SESSIONS, [sessionIds]);
