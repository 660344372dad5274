import { INBOX_ITEM_COLUMNS } from './inboxItem.js';
import { queryAll } from '../database/query.js';
import { userRoom } from '../sockets/rooms.js';

/** The server's half of the PushGateway; the phone's half registers and listens. */
export const createPushGateway = ({ io, clock }) => ({
  /**
   * `title` and `body` are `{ ar, en }`. The inbox rows are part of the transaction `db`, so an
   * alert is kept exactly when its cause is. A user gets one alert for each kind and `onceKey`.
   */
  send: async (userIds, title, body, { db, kind, data = {}, onceKey, expiresAt }) => {
    const items = await queryAll(
      db,
      `WITH added AS (
         INSERT INTO inbox_items
           (user_id, kind, title, body, data, once_key, created_at, expires_at)
         SELECT id, $2, $3, $4, $5, $6, $7, $8 FROM users WHERE id = ANY($1) ORDER BY id
         ON CONFLICT (user_id, kind, once_key) DO NOTHING
         RETURNING *
       )
       SELECT user_id, ${INBOX_ITEM_COLUMNS}
       FROM added AS inbox_items JOIN users ON users.id = user_id`,
      [userIds, kind, title, body, data, onceKey, clock.now(), expiresAt]
    );

    db.afterCommit(() => {
      for (const { userId, ...item } of items) io.to(userRoom(userId)).emit('inbox:added', item);
    });
  },
});
