import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { useDevice } from '../../../../state/device';
import common from '../../../../styles/common';
import { radius, space } from '../../../../styles/theme';
import { describeVerdict } from '../describeVerdict';

// These lines are large to begin with, and at twice the size they would push the camera away.
const MAX_TEXT_SCALE = 1.3;

/** The verdict for the eye, the hand and the screen reader. */
const ScanResult = ({ verdict, utcOffsetMinutes }) => {
  const { haptics } = useDevice();
  const { look, title, riderName, detail } = describeVerdict(verdict, utcOffsetMinutes);
  const { icon, titleVariant, color, backgroundColor, vibration } = look;
  const spoken = [title, riderName, detail].filter(Boolean).join('. ');

  useEffect(() => {
    if (!vibration) return;
    haptics[vibration]();
    AccessibilityInfo.announceForAccessibility(spoken);
  }, [verdict, vibration, spoken, haptics]);

  const line = (variant, text) => (
    <Text variant={variant} maxFontSizeMultiplier={MAX_TEXT_SCALE} style={{ color }}>
      {text}
    </Text>
  );

  return (
    <View accessible aria-label={spoken} style={[common.row, styles.result, { backgroundColor }]}>
      <Icon source={icon} size={56} color={color} />
      <View style={common.fill}>
        {line(titleVariant, title)}
        {riderName ? line('titleLarge', riderName) : null}
        {detail ? line('bodyLarge', detail) : null}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // Tall enough for the longest verdict and a name of two lines, so the camera under it holds still.
  result: {
    minHeight: 156,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.panel,
  },
});

export default ScanResult;
