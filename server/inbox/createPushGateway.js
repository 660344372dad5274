import { INBOX_ITEM_COLUMNS } from './inboxItem.js';
import { queryAll } from '../database/query.js';
import { userRoom } from '../sockets/rooms.js';

/** The server's half of the PushGateway; the phone's half registers and listens. */
export const createPushGateway = ({ io, clock }) => {
  /**
   * An alert is `{ userId, kind, title, body, data, onceKey?, expiresAt? }`, with its title and body
   * as `{ ar, en }`. The inbox rows are part of the transaction `db`, so an alert is kept exactly
   * when its cause is. A user gets one alert for each kind and `onceKey`.
   */
  const sendEach = async (db, alerts) => {
    const items = await queryAll(
      db,
      `WITH added AS (
         INSERT INTO inbox_items
           (user_id, kind, title, body, data, once_key, expires_at, created_at)
         SELECT users.id, kind, title, body, data, "onceKey", "expiresAt", $2
         FROM jsonb_to_recordset($1) AS alerts ("userId" uuid, kind text, title jsonb, body jsonb,
           data jsonb, "onceKey" text, "expiresAt" timestamptz)
         JOIN users ON users.id = "userId"
         ORDER BY users.id, "onceKey"
         FOR KEY SHARE OF users
         ON CONFLICT (user_id, kind, once_key) DO NOTHING
         RETURNING *
       )
       SELECT user_id, ${INBOX_ITEM_COLUMNS}
       FROM added AS inbox_items JOIN users ON users.id = user_id`,
      [JSON.stringify(alerts), clock.now()]
    );

    db.afterCommit(() => {
      for (const { userId, ...item } of items) io.to(userRoom(userId)).emit('inbox:added', item);
    });
  };

  /** The same alert for each of the users. */
  const send = (userIds, title, body, { db, ...details }) => {
    const alerts = userIds.map((userId) => ({ userId, title, body, data: {}, ...details }));
    return sendEach(db, alerts);
  };

  return { send, sendEach };
};
