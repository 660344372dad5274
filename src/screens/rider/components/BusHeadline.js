import { StyleSheet, View } from 'react-native';
import { Avatar, Text } from 'react-native-paper';

import Tag from '../../../components/Tag';
import common from '../../../styles/common';
import { space, tones } from '../../../styles/theme';

const SIGNS = {
  loading: { icon: 'bus-clock', ...tones.warning },
  failed: { icon: 'alert-circle-outline', ...tones.bad },
  offline: { icon: 'cloud-off-outline', ...tones.warning },
  noTrip: { icon: 'calendar-blank-outline', ...tones.warning },
  overdue: { icon: 'clock-alert-outline', ...tones.bad },
  stale: { icon: 'access-point-off', ...tones.bad },
  noPosition: { icon: 'map-marker-off-outline', ...tones.warning },
  passed: { icon: 'bus-stop', ...tones.warning },
  ended: { icon: 'flag-checkered', ...tones.warning },
  cancelled: { icon: 'cancel', ...tones.bad },
};
const HEADLINE = { maxFontSizeMultiplier: 1.4, style: common.shrink };

/** A large `figure` with any `tag`, or else the state's sign and its `title`. */
const BusHeadline = ({ state, figure, title, tag }) => {
  if (figure) {
    return (
      <View style={[common.wrap, styles.figure]}>
        <Text variant="displaySmall" {...HEADLINE}>
          {figure}
        </Text>
        {tag && <Tag {...tag} />}
      </View>
    );
  }

  const { icon, color, backgroundColor } = SIGNS[state];
  return (
    <View style={[common.row, styles.title]}>
      <Avatar.Icon icon={icon} size={space.xxl} color={color} style={{ backgroundColor }} />
      <Text variant="titleLarge" {...HEADLINE}>
        {title}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  figure: { justifyContent: 'space-between', rowGap: 0 },
  title: { gap: space.s, marginVertical: space.xs },
});

export default BusHeadline;
