import { z } from 'zod';

import { MAX_SCANS_PER_BATCH } from '../limits.js';
import * as field from './fields.js';

export const scanSchema = z
  .object({
    id: field.id,
    tripId: field.id,
    passToken: field.token.nullish(),
    subscriptionId: field.id.nullish(),
    scannedAt: field.instant,
    offline: field.flag,
  })
  .refine((scan) => scan.passToken || scan.subscriptionId, 'required');

// Only ids are checked here: a malformed scan gets its own result and holds up no other.
export const scanBatchSchema = z.object({
  scans: field.listOf(z.looseObject({ id: field.id }), MAX_SCANS_PER_BATCH),
});
