import { listInbox, listUnread, markRead } from './inbox.js';
import { inboxTokenHolder, issueInboxToken } from './inboxToken.js';
import { inboxPageSchema, inboxReadSchema } from '../../domain/schemas/lists.js';
import { signedIn } from '../auth/access.js';

export const inboxRoutes = [
  { route: 'GET /inbox', access: signedIn, query: inboxPageSchema, handle: listInbox },
  { route: 'POST /inbox/read', access: signedIn, body: inboxReadSchema, handle: markRead },
  { route: 'POST /inbox/token', access: signedIn, handle: issueInboxToken },
  { route: 'GET /inbox/unread', access: inboxTokenHolder, handle: listUnread },
];
