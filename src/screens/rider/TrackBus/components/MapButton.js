import { StyleSheet, View } from 'react-native';

import Button from '../../../../components/Button';
import { colors, floatingShadow, radius } from '../../../../styles/theme';

const MapButton = (props) => (
  <View style={styles.pill}>
    <Button kind="text" {...props} />
  </View>
);

const styles = StyleSheet.create({
  pill: { ...floatingShadow, borderRadius: radius.round, backgroundColor: colors.surface },
});

export default MapButton;
