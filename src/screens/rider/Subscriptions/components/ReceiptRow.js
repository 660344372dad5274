import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { dateAt } from '../../../../../domain/time';
import Tag from '../../../../components/Tag';
import { formatDate, formatMoney, leftToRight } from '../../../../i18n/format';
import { useUser } from '../../../../state/user';
import common from '../../../../styles/common';
import { colors, radius, space } from '../../../../styles/theme';

const TONES = { pending: 'info', approved: 'good', rejected: 'bad', withdrawn: 'neutral' };

const ReceiptRow = ({ receipt, isCancelled, showsReason }) => {
  const { t } = useTranslation();
  const { utcOffsetMinutes } = useUser().organization;
  const status = isCancelled && receipt.status === 'pending' ? 'withdrawn' : receipt.status;

  return (
    <View accessible style={styles.receipt}>
      <View style={[common.wrap, styles.head]}>
        <Text variant="titleSmall">{formatMoney(receipt.amount, receipt.currency)}</Text>
        <Tag tone={TONES[status]} label={t(`rider.receiptStatuses.${status}`)} />
      </View>
      <Text variant="bodySmall" style={common.muted}>
        {t('rider.receiptDetail', {
          date: formatDate(dateAt(receipt.uploadedAt, utcOffsetMinutes)),
          reference: leftToRight(receipt.reference),
        })}
      </Text>
      {showsReason && receipt.reason && (
        <Text variant="bodyMedium" style={styles.reason}>
          {receipt.reason}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  receipt: { padding: space.m, borderRadius: radius.field, backgroundColor: colors.ground },
  head: { justifyContent: 'space-between' },
  reason: { color: colors.red },
});

export default ReceiptRow;
