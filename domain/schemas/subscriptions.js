import { z } from 'zod';

import { MAX_REFERENCE_LENGTH } from '../limits.js';
import { toLatinDigits } from '../typing.js';
import * as field from './fields.js';

export const subscriptionSchema = z.object({
  lineId: field.id,
  planId: field.id,
  pickupStopId: field.id,
  dropStopId: field.id,
});

export const receiptSchema = z.object({
  id: field.id.optional(),
  amount: field.amount,
  reference: field.textLine(MAX_REFERENCE_LENGTH).transform(toLatinDigits),
});

export const rejectionSchema = z.object({ status: z.literal('rejected'), reason: field.message });

export const reviewSchema = z.discriminatedUnion(
  'status',
  [z.object({ status: z.literal('approved') }), rejectionSchema],
  'invalid'
);
