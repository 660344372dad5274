import { timeAt } from '../../../../domain/time';
import i18n from '../../../i18n';
import { describeScan } from '../../../i18n/describeScan';
import { colors, tones } from '../../../styles/theme';

const CALM = { ...tones.info, titleVariant: 'headlineSmall' };
const LOUD = { color: colors.white, titleVariant: 'displaySmall' };
const GREEN = { ...LOUD, backgroundColor: colors.green, vibration: 'accept' };
const RED = { ...LOUD, backgroundColor: colors.red, vibration: 'refuse' };

const LOOKS = {
  ready: { ...CALM, icon: 'qrcode-scan' },
  checking: { ...CALM, icon: 'timer-sand' },
  boarded: { ...GREEN, icon: 'check-circle' },
  already_boarded: { ...RED, icon: 'account-alert', titleVariant: 'headlineSmall' },
  expired: { ...RED, icon: 'calendar-remove' },
  wrong_line: { ...RED, icon: 'bus-alert' },
  invalid: { ...RED, icon: 'close-circle' },
};

const detailOf = ({ result, riderName, listSavedAt }, utcOffsetMinutes) => {
  if (listSavedAt) {
    return i18n.t('scanning.notOnList', { time: timeAt(listSavedAt, utcOffsetMinutes) });
  }
  return result === 'invalid' && !riderName ? i18n.t('scanning.notAPass') : null;
};

export const describeVerdict = (verdict, utcOffsetMinutes) => {
  if (!verdict) {
    const [title, detail] = [i18n.t('scanning.ready'), i18n.t('scanning.readyHint')];
    return { look: LOOKS.ready, title, detail };
  }
  return {
    look: LOOKS[verdict.result],
    title: describeScan(verdict, utcOffsetMinutes),
    riderName: verdict.riderName,
    detail: detailOf(verdict, utcOffsetMinutes),
  };
};
