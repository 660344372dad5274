import { z } from 'zod';

import * as field from './fields.js';

export const BUS_ALERT_MINUTES = [0, 5, 10];
export const DAYS_TO_ERASE = 30;

export const accountChangeSchema = z
  .object({
    name: field.name,
    governorateId: field.id,
    locale: field.locale,
    busAlertMinutes: field.choice(BUS_ALERT_MINUTES),
  })
  .partial();

export const passwordChangeSchema = z.object({
  currentPassword: field.password,
  newPassword: field.newPassword,
});

export const fingerprintSchema = z.object({ deviceName: field.name, password: field.password });
