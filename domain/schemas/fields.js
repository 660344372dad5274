import { z } from 'zod';

import {
  MAX_AMOUNT,
  MAX_MESSAGE_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_TOKEN_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../limits.js';
import {
  readAmount,
  readPhone,
  readWholeNumber,
  tidyCode,
  tidyLine,
  tidyParagraphs,
} from '../typing.js';

// Every message here is a key that the app translates under `fieldErrors`.

const missingOrInvalid = {
  error: ({ input }) => ((input ?? '') === '' ? 'required' : 'invalid'),
};

const typed = z.string(missingOrInvalid);
const filled = (maxLength) => typed.min(1, 'required').max(maxLength, 'too_long');

export const textLine = (maxLength) => typed.transform(tidyLine).pipe(filled(maxLength));

/** Typed text, or a JSON number, that `read` turns into a value or into null. */
export const readWith = (read, problem) =>
  z
    .union([z.string(), z.number().transform(String)], missingOrInvalid)
    .pipe(textLine(MAX_MESSAGE_LENGTH))
    .transform(read)
    .refine((value) => value !== null, { error: problem, abort: true });

export const id = z.uuid(missingOrInvalid).toLowerCase();
export const token = filled(MAX_TOKEN_LENGTH);
export const choice = (values) => z.literal(values, missingOrInvalid);
export const flag = z.boolean(missingOrInvalid);
export const number = z.number(missingOrInvalid);
export const listOf = (item, maxLength) =>
  z.array(item, missingOrInvalid).max(maxLength, 'too_many');

export const name = textLine(MAX_NAME_LENGTH);
export const message = typed.transform(tidyParagraphs).pipe(filled(MAX_MESSAGE_LENGTH));
export const messageOrEmpty = typed
  .transform(tidyParagraphs)
  .pipe(typed.max(MAX_MESSAGE_LENGTH, 'too_long'));

export const phone = readWith(readPhone, 'phone_invalid');
export const password = filled(MAX_PASSWORD_LENGTH);
export const newPassword = typed
  .min(MIN_PASSWORD_LENGTH, 'password_short')
  .max(MAX_PASSWORD_LENGTH, 'too_long');
export const digitCode = (length) =>
  filled(MAX_NAME_LENGTH)
    .transform(tidyCode)
    .pipe(typed.regex(/^\d+$/, 'code_invalid').length(length, 'code_invalid'));

export const amount = readWith(readAmount, 'amount_invalid').pipe(
  z.number().positive('amount_invalid').max(MAX_AMOUNT, 'too_large')
);
export const currency = typed
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'currency_invalid');
export const wholeNumber = (min, max) =>
  readWith(readWholeNumber, 'whole_number').pipe(
    z.number('too_large').min(min, 'too_small').max(max, 'too_large')
  );

const degrees = (limit) =>
  z
    .number('coordinates_invalid')
    .min(-limit, 'coordinates_invalid')
    .max(limit, 'coordinates_invalid');
export const latitude = degrees(90);
export const longitude = degrees(180);

export const date = z.iso.date(missingOrInvalid).startsWith('20', 'date_invalid');
export const timeOfDay = z.iso.time({ precision: -1, ...missingOrInvalid });
export const instant = z.iso.datetime({ offset: true, ...missingOrInvalid });
export const locale = choice(['ar', 'en']);
export const color = typed.regex(/^#[0-9a-f]{6}$/i, missingOrInvalid);
