import { addDaysTo, dateAt, timeAt } from '../../../../domain/time';
import i18n from '../../../i18n';
import { formatDay } from '../../../i18n/format';

export const describeWhen = (instant, { today, utcOffsetMinutes }) => {
  const date = dateAt(instant, utcOffsetMinutes);
  const time = timeAt(instant, utcOffsetMinutes);
  if (date === today) return i18n.t('alerts.todayAt', { time });
  if (date === addDaysTo(today, -1)) return i18n.t('alerts.yesterdayAt', { time });
  return i18n.t('alerts.dayAt', { day: formatDay(date), time });
};
