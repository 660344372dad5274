import i18n from '.';
import { formatMoney } from './format';

/** The words of a plan's row: "Monthly" over "EGP 900 · 30 days". */
export const describePlan = ({ kind, price, currency, durationDays }) => ({
  title: i18n.t(`common.planKinds.${kind}`),
  description: `${formatMoney(price, currency)} · ${i18n.t('common.days', { count: durationDays })}`,
});
