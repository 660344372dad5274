import { INBOX_ITEM_COLUMNS } from './inboxItem.js';
import { before, DAY } from '../../domain/time.js';
import { queryAll, queryOne } from '../database/query.js';
import { notFound } from '../http/Refusal.js';
import { PAGE_QUERY_LIMIT, pageBySerial, wholeList } from '../http/lists.js';

// The phone shows each of these as a notification.
const MAX_ANNOUNCED = 20;
const ITEM_LIFE = 90 * DAY;

export const listInbox = async ({ user, query }, { pool }) => {
  const items = await queryAll(
    pool,
    `SELECT serial, ${INBOX_ITEM_COLUMNS} FROM inbox_items JOIN users ON users.id = user_id
     WHERE user_id = $1 AND ($2::bigint IS NULL OR serial < $2)
     ORDER BY serial DESC LIMIT $3`,
    [user.id, query.after, PAGE_QUERY_LIMIT]
  );
  const { unreadCount } = await queryOne(
    pool,
    'SELECT count(*) AS unread_count FROM inbox_items WHERE user_id = $1 AND read_at IS NULL',
    [user.id]
  );
  return { ...pageBySerial(items), unreadCount };
};

export const listUnread = async ({ user }, { pool, clock }) => {
  const items = await queryAll(
    pool,
    `SELECT ${INBOX_ITEM_COLUMNS} FROM inbox_items JOIN users ON users.id = user_id
     WHERE user_id = $1 AND read_at IS NULL AND (expires_at IS NULL OR expires_at > $2)
     ORDER BY serial DESC LIMIT $3`,
    [user.id, clock.now(), MAX_ANNOUNCED]
  );
  return wholeList(items);
};

export const markRead = async ({ user, body }, { pool, clock }) => {
  const newest = await queryOne(
    pool,
    'SELECT serial FROM inbox_items WHERE id = $1 AND user_id = $2',
    [body.upTo, user.id]
  );
  if (!newest) throw notFound('inbox item');
  await pool.query(
    'UPDATE inbox_items SET read_at = $3 WHERE user_id = $1 AND serial <= $2 AND read_at IS NULL',
    [user.id, newest.serial, clock.now()]
  );
};

export const deleteOldItems = async ({ pool, clock }) => {
  const oldest = before(clock.now(), ITEM_LIFE);
  await pool.query('DELETE FROM inbox_items WHERE created_at < $1', [oldest]);
};
