import { z } from 'zod';

import { DAY } from '../time.js';
import * as field from './fields.js';

export const positionSchema = z.object({
  lat: field.latitude,
  lng: field.longitude,
  ageMs: field.number.min(0, 'too_small').max(DAY, 'too_large'),
  accuracy: field.number.nullish(),
  heading: field.number.max(360, 'too_large').nullish(),
  speed: field.number.nullish(),
});

export const cancellationSchema = z.object({ reason: field.message });

export const noticeSchema = z
  .object({
    id: field.id.optional(),
    lineId: field.id,
    text: field.message,
    tripId: field.id.nullish(),
    newTime: field.timeOfDay.nullish(),
  })
  .refine((notice) => notice.tripId || !notice.newTime, {
    path: ['tripId'],
    error: 'trip_for_new_time',
  });

export const timetablePageSchema = z.object({
  after: z.iso
    .datetime({ local: true, precision: -1, error: 'invalid' })
    .startsWith('20', 'date_invalid')
    .optional(),
});

export const tripDeletionSchema = z.object({ andLater: z.stringbool('invalid').optional() });

export const watchSchema = z.object({ lineId: field.id });
