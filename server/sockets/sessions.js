import { SECOND } from '../../domain/time.js';
import { queryAll } from '../database/query.js';

// Every connecting socket waits behind this query, so it may not hang.
const LONGEST_WAIT = 10 * SECOND;

const SELECT_SESSIONS = `
  SELECT sessions.id, user_id, org_id, time_zone
  FROM sessions
  JOIN users ON users.id = user_id
  JOIN organizations ON organizations.id = org_id
  WHERE sessions.id = ANY($1)`;

export const readSessions = (db, sessionIds) =>
  queryAll(db, { name: 'read sessions', text: SELECT_SESSIONS, query_timeout: LONGEST_WAIT }, [
    sessionIds,
  ]);
