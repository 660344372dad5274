/** An inbox item in its user's language, from `inbox_items` joined to `users`. */
export const INBOX_ITEM_COLUMNS = `
  inbox_items.id, kind, title ->> locale AS title, body ->> locale AS body, data,
  inbox_items.created_at, read_at, expires_at`;
