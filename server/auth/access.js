import { queryOne } from '../database/query.js';
import { forbidden, signedOut } from '../http/Refusal.js';

export const anyone = ({ address }) => ({ address });

const SELECT_CALLER = {
  name: 'read caller',
  text: `
    SELECT users.id, users.name, role, org_id, locale, time_zone
    FROM sessions
    JOIN users ON users.id = user_id
    JOIN organizations ON organizations.id = org_id
    WHERE sessions.id = $1`,
};

// The session and the role are read on every call, so a change to either applies at once.
export const signedIn = async ({ token }, { pool, tokens }) => {
  const { sessionId } = await tokens.verify('access', token);
  const user = await queryOne(pool, SELECT_CALLER, [sessionId]);
  if (!user) throw signedOut();
  return { user, sessionId };
};

const withRole = (roles) => async (caller, services) => {
  const session = await signedIn(caller, services);
  if (!roles.includes(session.user.role)) throw forbidden();
  return session;
};

export const staff = withRole(['supervisor', 'admin']);

export const admin = withRole(['admin']);
