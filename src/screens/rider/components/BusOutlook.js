import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import BusHeadline from './BusHeadline';
import { describeOutlook } from '../../../i18n/describeOutlook';
import common from '../../../styles/common';
import { colors, space } from '../../../styles/theme';

const SOURCE_ICONS = { live: 'access-point', saved: 'history', offline: 'cloud-off-outline' };

/** When the bus comes to one stop and how fresh that is, for an amber ground. */
const BusOutlook = ({ outlook, isOwnStop, dropOff }) => {
  const words = describeOutlook(outlook, { isOwnStop, dropOff });
  const { figure, title, tag, details, freshness } = words;

  return (
    <View accessible>
      <BusHeadline state={outlook.state} figure={figure} title={title} tag={tag} />
      {details.map((detail) => (
        <Text key={detail} variant="bodyLarge" numberOfLines={3}>
          {detail}
        </Text>
      ))}
      {freshness && (
        <View style={styles.freshness}>
          <Icon source={SOURCE_ICONS[freshness.source]} size={16} color={colors.text} />
          <Text variant="labelMedium" style={common.shrink}>
            {freshness.text}
          </Text>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  freshness: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: space.xs },
});

export default BusOutlook;
