import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import common from '../../../../styles/common';
import { colors, space } from '../../../../styles/theme';

const StopHeading = ({ stop: { name, boarded, total } }) => {
  const { t } = useTranslation();

  return (
    <View accessible role="heading" style={[common.row, styles.heading]}>
      <Text variant="titleSmall" style={[common.shrink, styles.text]}>
        {name}
      </Text>
      <Text variant="labelMedium" style={styles.text}>
        {t('scanning.stopCount', { boarded, total })}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    justifyContent: 'space-between',
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    backgroundColor: colors.paleTeal,
  },
  text: { color: colors.teal },
});

export default StopHeading;
