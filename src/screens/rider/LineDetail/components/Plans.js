import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatMoney } from '../../../../i18n/format';
import common from '../../../../styles/common';
import { colors, radius, space } from '../../../../styles/theme';

const Plans = ({ plans }) => {
  const { t } = useTranslation();

  return (
    <View style={common.wrap}>
      {plans.map(({ id, kind, price, currency, durationDays }) => (
        <View key={id} accessible style={styles.plan}>
          <Text variant="titleMedium">{formatMoney(price, currency)}</Text>
          <Text variant="bodySmall" style={common.muted}>
            {t(`common.planKinds.${kind}`)} · {t('common.days', { count: durationDays })}
          </Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  plan: {
    flexGrow: 1,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.field,
    backgroundColor: colors.ground,
  },
});

export default Plans;
