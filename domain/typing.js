import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

const HOME_COUNTRY = 'EG';
const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';
// Text copied from a contact card or a chat carries direction marks that nobody sees.
const INVISIBLE_MARKS = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const CONTROLS_BUT_NEWLINE = /[^\P{Cc}\n]/gu;
// Half of an emoji, which is left where text was cut to a length. PostgreSQL refuses it in JSON.
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;

export const toLatinDigits = (text) =>
  text
    .replace(/[٠-٩]/g, (digit) => ARABIC_DIGITS.indexOf(digit))
    .replace(/[۰-۹]/g, (digit) => PERSIAN_DIGITS.indexOf(digit));

export const tidyParagraphs = (text) =>
  text
    .replace(LONE_SURROGATES, '')
    .replace(INVISIBLE_MARKS, '')
    .replace(/\r\n/g, '\n')
    .replace(CONTROLS_BUT_NEWLINE, ' ')
    .trim();

export const tidyLine = (text) => tidyParagraphs(text).replace(/\s+/g, ' ');

export const tidyCode = (text) => toLatinDigits(tidyLine(text)).replace(/[\s-]/g, '');

/** A mobile number in E.164, or null. */
export const readPhone = (text) => {
  const phone = parsePhoneNumberFromString(tidyLine(text), HOME_COUNTRY);
  return phone?.isValid() ? phone.number : null;
};

const POUND_SIGNS = /EGP|L\.?E\.?|E£|£|جني[هة](?:ًا|اً|ا)?(?: مصر[يى])?|ج\.? ?م\.?|ج/gi;
// Any other space parts two numbers, as in "150 50", which is not 15,050.
const SPACES_IN_ONE_NUMBER = / (?=\d{3}\b)| ?([.,]) ?/g;
const AMOUNT_FORMS = [
  /^(\d+)(?:[.,](\d{0,2}))?$/, // 1500, 1500.50, 1500,50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{1,2}))?$/, // 1,500 and 1,500.50
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/, // 1.500,50
];

/** An amount of money, or null. "1.500" could mean two amounts, so it is null too. */
export const readAmount = (text) => {
  const typed = toLatinDigits(tidyLine(text))
    .replace(POUND_SIGNS, ' ')
    .trim()
    .replace(/[٬،]/g, ',')
    .replace(/٫/g, '.')
    .replace(SPACES_IN_ONE_NUMBER, '$1');
  const form = AMOUNT_FORMS.find((pattern) => pattern.test(typed));
  if (!form) return null;
  const [, whole, fraction = ''] = typed.match(form);
  return Number(`${whole.replace(/\D/g, '')}.${fraction}`);
};

export const readWholeNumber = (text) => {
  const digits = toLatinDigits(tidyLine(text));
  return /^\d+$/.test(digits) ? Number(digits) : null;
};
