import { cancelSubscription } from './cancelSubscription.js';
import { listPendingReceipts, readReceiptImage } from './readReceipts.js';
import { readSubscriptions } from './readSubscriptions.js';
import { readReceiptForm } from './receiptPhoto.js';
import { reviewReceipt } from './reviewReceipt.js';
import { subscribe } from './subscribe.js';
import { uploadReceipt } from './uploadReceipt.js';
import { receiptPageSchema } from '../../domain/schemas/lists.js';
import {
  receiptSchema,
  reviewSchema,
  subscriptionSchema,
} from '../../domain/schemas/subscriptions.js';
import { signedIn, staff } from '../auth/access.js';
import { wholeList } from '../http/lists.js';
import { dateIn } from '../localTime.js';

export const subscriptionRoutes = [
  {
    route: 'GET /subscriptions',
    access: signedIn,
    handle: async ({ user }, { pool, clock }) => {
      const today = dateIn(user.timeZone, clock.now());
      return wholeList(await readSubscriptions(pool, { userId: user.id, today }));
    },
  },
  { route: 'POST /subscriptions', access: signedIn, body: subscriptionSchema, handle: subscribe },
  { route: 'POST /subscriptions/:id/cancel', access: signedIn, handle: cancelSubscription },
  {
    route: 'POST /subscriptions/:id/receipt',
    access: signedIn,
    readBody: readReceiptForm,
    body: receiptSchema,
    handle: uploadReceipt,
  },
  { route: 'GET /receipts', access: staff, query: receiptPageSchema, handle: listPendingReceipts },
  {
    route: 'GET /receipts/:id/image',
    access: signedIn,
    contentType: 'image/jpeg',
    handle: readReceiptImage,
  },
  { route: 'PATCH /receipts/:id', access: staff, body: reviewSchema, handle: reviewReceipt },
];
