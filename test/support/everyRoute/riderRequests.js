import { randomUUID } from 'node:crypto';

import { newRider } from '../people.js';
import { callerWith } from '../server.js';
import { receiptForm, subscriptionForm, unpaidRider } from '../subscriptions.js';

const aboutTheLine = ({ rider, line }) => ({ by: rider, params: { id: line.id } });

export const riderRequests = {
  'GET /lines': ({ rider, line }) => ({ by: rider, query: { governorateId: line.governorateId } }),
  'GET /lines/:id': aboutTheLine,
  'GET /lines/:id/stops': aboutTheLine,
  'GET /lines/:id/plans': aboutTheLine,
  'GET /lines/:id/live': aboutTheLine,

  'GET /subscriptions': ({ rider }) => ({ by: rider }),
  'POST /subscriptions': async ({ organization, line }) => ({
    by: await newRider({ organization }),
    body: subscriptionForm(line),
  }),
  'POST /subscriptions/:id/cancel': async ({ line }) => {
    const rider = await unpaidRider({ line });
    return { by: rider, params: { id: rider.subscription.id } };
  },
  'POST /subscriptions/:id/receipt': async ({ line }) => {
    const rider = await unpaidRider({ line });
    return {
      by: rider,
      params: { id: rider.subscription.id },
      body: { id: randomUUID(), amount: '600', reference: 'TX-1001' },
      toForm: receiptForm,
    };
  },
  'GET /receipts/:id/image': ({ rider, receipt }) => ({ by: rider, params: { id: receipt.id } }),

  'GET /inbox': ({ rider }) => ({ by: rider, query: { after: '999999999' } }),
  'POST /inbox/read': async ({ rider }) => {
    const { items } = await rider.call('GET /inbox');
    return { by: rider, body: { upTo: items.at(-1).id } };
  },
  'POST /inbox/token': ({ rider }) => ({ by: rider }),
  'GET /inbox/unread': ({ inboxToken }) => ({ by: callerWith(inboxToken) }),
};
