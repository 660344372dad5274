import { z } from 'zod';

import {
  ACCOUNT_CODE_LENGTH,
  MAX_LINE_NUMBER,
  MAX_PLAN_DAYS,
  MAX_STOP_OFFSET_MINUTES,
  MAX_STOPS_PER_LINE,
  MAX_TERM_DAYS,
} from '../limits.js';
import { daysBetween } from '../time.js';
import * as field from './fields.js';

export const DIRECTIONS = ['to_site', 'from_site'];
export const PLAN_KINDS = ['monthly', 'semester'];

export const lineSchema = z.object({
  id: field.id.optional(),
  governorateId: field.id,
  name: field.name,
  direction: field.choice(DIRECTIONS),
  number: field.wholeNumber(1, MAX_LINE_NUMBER).nullish(),
  color: field.color.nullish(),
});

export const lineChangeSchema = lineSchema
  .omit({ id: true })
  .extend({ active: field.flag })
  .partial();

export const stopSchema = z.object({
  id: field.id.optional(),
  name: field.name,
  lat: field.latitude,
  lng: field.longitude,
  scheduledOffsetMin: field.wholeNumber(0, MAX_STOP_OFFSET_MINUTES),
});

export const stopChangeSchema = stopSchema.omit({ id: true }).partial();

export const stopOrderSchema = z.object({
  stopIds: field.listOf(field.id, MAX_STOPS_PER_LINE),
});

export const planSchema = z.object({
  id: field.id.optional(),
  kind: field.choice(PLAN_KINDS),
  price: field.amount,
  currency: field.currency,
  durationDays: field.wholeNumber(1, MAX_PLAN_DAYS),
});

export const planChangeSchema = planSchema.omit({ id: true }).partial();

const repeatSchema = z.object({
  weekdays: field.listOf(field.choice([0, 1, 2, 3, 4, 5, 6]), 7).min(1, 'required'),
  until: field.date,
});

export const tripsSchema = z
  .object({ date: field.date, departAt: field.timeOfDay, repeat: repeatSchema.nullish() })
  .refine(({ date, repeat }) => !repeat || repeat.until >= date, {
    path: ['repeat', 'until'],
    error: 'before_start',
  })
  .refine(({ date, repeat }) => !repeat || daysBetween(date, repeat.until) <= MAX_TERM_DAYS, {
    path: ['repeat', 'until'],
    error: 'term_too_long',
  });

export const tripChangeSchema = z.object({ date: field.date, departAt: field.timeOfDay }).partial();

export const supervisorSchema = z.object({
  phone: field.phone,
  accountCode: field.digitCode(ACCOUNT_CODE_LENGTH),
});

export const organizationChangeSchema = z.object({ paymentNote: field.messageOrEmpty });
