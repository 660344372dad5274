import i18n from '.';
import { DAY, HOUR, MINUTE, SECOND } from '../../domain/time';

const JUST_NOW = 3 * SECOND;
const UNITS = Object.entries({ days: DAY, hours: HOUR, minutes: MINUTE, seconds: SECOND });

export const describeAge = (age) => {
  if (age < JUST_NOW) return i18n.t('tracking.justNow');
  const [unit, length] = UNITS.find(([, each]) => age >= each);
  return i18n.t(`tracking.ago.${unit}`, { count: Math.floor(age / length) });
};
