import { useTranslation } from 'react-i18next';

import { MINUTE } from '../../../../../domain/time';
import Tag from '../../../../components/Tag';
import { useNow } from '../../../../state/clock';

const OverdueTag = ({ trip }) => {
  const { t } = useTranslation();
  const now = useNow(MINUTE);
  if (now < Date.parse(trip.departsAt) + MINUTE) return null;

  const label = t('tracking.overdue', { time: trip.departAt });
  return <Tag tone="warning" icon="clock-alert-outline" label={label} />;
};

export default OverdueTag;
