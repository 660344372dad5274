import { format } from 'date-fns/format';
import { ar } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';
import { parseISO } from 'date-fns/parseISO';
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

import i18n from '.';

const DATE_LOCALES = { ar, en: enGB };

/** Keeps a phone number, code or countdown in order inside Arabic text. */
export const leftToRight = (text) => (i18n.language === 'ar' ? `\u202A${text}\u202C` : text);

const formatWith = (pattern, date) =>
  format(parseISO(date), pattern, { locale: DATE_LOCALES[i18n.language] });

/** "7 February 2027", from `YYYY-MM-DD`. */
export const formatDate = (date) => formatWith('d MMMM yyyy', date);

/** "Sunday 7 February", from `YYYY-MM-DD`. */
export const formatDay = (date) => formatWith('EEEE d MMMM', date);

/** 0 is Sunday. */
export const formatWeekday = (day) => DATE_LOCALES[i18n.language].localize.day(day);

export const formatMoney = (amount, currency) =>
  i18n.t('common.money', {
    amount: amount.toLocaleString('en', { minimumFractionDigits: amount % 1 ? 2 : 0 }),
    currency: i18n.t(`common.currencies.${currency}`, currency),
  });

export const formatPhone = (phone) =>
  leftToRight(parsePhoneNumberFromString(phone).formatInternational());

/** `mm:ss` */
export const formatCountdown = (seconds) => {
  const twoDigits = (number) => String(number).padStart(2, '0');
  return leftToRight(`${twoDigits(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`);
};
