import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import Tag from '../../../../components/Tag';
import { describeMismatch } from '../../../../i18n/describeMismatch';
import { formatMoney } from '../../../../i18n/format';
import common from '../../../../styles/common';
import { colors } from '../../../../styles/theme';

const Amounts = ({ receipt }) => {
  const { t } = useTranslation();
  const mismatch = describeMismatch(receipt);

  const figure = (label, amount, style) => (
    <View accessible style={styles.figure}>
      <Text variant="bodyMedium" style={common.muted}>
        {label}
      </Text>
      <Text variant="titleLarge" style={style}>
        {formatMoney(amount, receipt.currency)}
      </Text>
    </View>
  );

  return (
    <View style={common.stack}>
      <View style={common.wrap}>
        {figure(t('scanning.amountPaid'), receipt.amount, mismatch && styles.wrong)}
        {figure(t('scanning.amountDue'), receipt.amountDue)}
      </View>
      {mismatch ? (
        <Tag tone="bad" icon="alert-circle" label={mismatch} />
      ) : (
        <Tag tone="good" icon="check" label={t('scanning.paidExactly')} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  figure: { flexGrow: 1 },
  wrong: { color: colors.red },
});

export default Amounts;
