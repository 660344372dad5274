import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';

import Tag from '../../../components/Tag';
import { formatDate } from '../../../i18n/format';
import { useToday } from '../../../state/clock';
import { hasEnded, statusOn } from '../../../state/subscriptionRules';
import common from '../../../styles/common';

const TAGS = {
  pending_payment: { tone: 'warning', icon: 'cash' },
  pending_review: { tone: 'info', icon: 'clock-outline' },
  active: { tone: 'good', icon: 'check' },
  rejected: { tone: 'bad', icon: 'close' },
  expired: { tone: 'neutral', icon: 'calendar-remove-outline' },
  cancelled: { tone: 'neutral', icon: 'cancel' },
};

const SubscriptionStatus = ({ subscription }) => {
  const { t } = useTranslation();
  const today = useToday();
  const status = statusOn(subscription, today);
  const dateKey = hasEnded(subscription, today) ? 'rider.ended' : 'rider.until';

  return (
    <View style={common.wrap}>
      <Tag {...TAGS[status]} label={t(`rider.statuses.${status}`)} />
      {subscription.endAt && (
        <Text variant="bodyMedium" style={common.muted}>
          {t(dateKey, { date: formatDate(subscription.endAt) })}
        </Text>
      )}
    </View>
  );
};

export default SubscriptionStatus;
