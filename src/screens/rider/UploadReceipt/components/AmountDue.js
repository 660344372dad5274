import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import LineHeading from '../../../../components/LineHeading';
import Panel from '../../../../components/Panel';
import { formatMoney } from '../../../../i18n/format';
import { useUser } from '../../../../state/user';
import common from '../../../../styles/common';
import { colors, space } from '../../../../styles/theme';

const AmountDue = ({ subscription: { line, amountDue, currency, durationDays } }) => {
  const { t } = useTranslation();
  const { paymentNote } = useUser().organization;

  return (
    <Panel holdsRows>
      <View style={styles.part}>
        <LineHeading line={line} detail={t('common.days', { count: durationDays })} />
      </View>
      <View style={[styles.part, styles.due]}>
        <View accessible style={[common.wrap, styles.amount]}>
          <Text variant="titleSmall">{t('rider.amountDue')}</Text>
          <Text variant="headlineSmall">{formatMoney(amountDue, currency)}</Text>
        </View>
        <Text variant="bodyMedium" selectable>
          {paymentNote || t('rider.askHowToPay')}
        </Text>
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  part: { paddingHorizontal: space.l, paddingVertical: space.m },
  due: { backgroundColor: colors.paleAmber },
  amount: { justifyContent: 'space-between' },
});

export default AmountDue;
