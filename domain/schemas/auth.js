import { z } from 'zod';

import { RESET_CODE_LENGTH } from '../limits.js';
import * as field from './fields.js';

export const RIDER_TYPES = ['student', 'employee'];

export const registerSchema = z.object({
  name: field.name,
  phone: field.phone,
  password: field.newPassword,
  riderType: field.choice(RIDER_TYPES),
  orgId: field.id,
  locale: field.locale.default('ar'),
});

export const signInSchema = z.object({
  phone: field.phone,
  password: field.password,
  fingerprintId: field.id.nullish(),
});

export const refreshSchema = z.union(
  [z.object({ refreshToken: field.token }), z.object({ fingerprintCredential: field.token })],
  'required'
);

export const signOutSchema = z.object({ refreshToken: field.token });

export const resetRequestSchema = z.object({ phone: field.phone });

export const resetVerifySchema = z.object({
  phone: field.phone,
  code: field.digitCode(RESET_CODE_LENGTH),
});

export const resetCompleteSchema = z.object({
  resetToken: field.token,
  password: field.newPassword,
});
