import { z } from 'zod';

import * as field from './fields.js';

const serialCursor = z.string('invalid').regex(/^\d{1,15}$/, 'invalid');

export const lineFilterSchema = z.object({ governorateId: field.id.optional() });

export const receiptPageSchema = z.object({
  status: field.choice(['pending']).optional(),
  after: serialCursor.optional(),
});

export const inboxPageSchema = z.object({ after: serialCursor.optional() });

export const inboxReadSchema = z.object({ upTo: field.id });
