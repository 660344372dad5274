import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import LineBadge from '../../../../components/LineBadge';
import Row from '../../../../components/Row';
import { describeMismatch } from '../../../../i18n/describeMismatch';
import { formatMoney } from '../../../../i18n/format';
import { colors } from '../../../../styles/theme';

const PendingReceiptRow = ({ receipt, onPress }) => {
  const { t } = useTranslation();
  const { riderName, line, amount, currency, planKind } = receipt;
  const plan = t(`common.planKinds.${planKind}`);
  const mismatch = describeMismatch(receipt);

  const description = (
    <>
      {formatMoney(amount, currency)} · {plan}
      {mismatch && <Text variant="labelMedium" style={styles.mismatch}>{`\n${mismatch}`}</Text>}
    </>
  );

  return (
    <Row
      title={riderName}
      description={description}
      start={<LineBadge line={line} />}
      onPress={onPress}
    />
  );
};

const styles = StyleSheet.create({
  mismatch: { color: colors.red },
});

export default PendingReceiptRow;
