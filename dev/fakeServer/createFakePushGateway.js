import { anInboxItem, idNumber, listOf } from './records.js';

const FIRST_ID = 1000;

/** The whole PushGateway in memory: `send` fills the fake server's inbox and calls the handlers. */
export const createFakePushGateway = (server) => {
  const handlers = new Set();
  let inbox = [];

  server.answer('GET /inbox', () =>
    listOf(inbox, { unreadCount: inbox.filter(({ readAt }) => !readAt).length })
  );
  server.answer('POST /inbox/read', ({ body }) => {
    const readAt = server.now().toISOString();
    inbox = inbox.map((item) => (item.id <= body.upTo ? { ...item, readAt } : item));
    return '';
  });

  return {
    register: async () => 'a-push-token',
    unregister: async () => {},
    listenTo: () => () => {},
    onMessage: (handler) => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },

    /** `details` are any other fields of the inbox item. Without them it is a notice. */
    send: async (userIds, title, body, details) => {
      if (!userIds.includes(server.user.id)) return;
      const now = server.now();
      const id = idNumber(FIRST_ID + inbox.length);
      const item = anInboxItem({ id, title, body, createdAt: now.toISOString(), ...details });
      inbox = [item, ...inbox];
      await Promise.all([...handlers].map((handler) => handler(item, now.getTime())));
    },
  };
};
