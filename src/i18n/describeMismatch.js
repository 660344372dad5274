import i18n from '.';
import { formatMoney } from './format';

const inCents = (amount) => Math.round(amount * 100);

/** How a receipt's amount differs from the amount due, or null if it does not. */
export const describeMismatch = ({ amount, amountDue, currency }) => {
  const cents = inCents(amount) - inCents(amountDue);
  if (cents === 0) return null;
  const difference = formatMoney(Math.abs(cents) / 100, currency);
  return i18n.t(cents < 0 ? 'scanning.paidLess' : 'scanning.paidMore', { difference });
};
