import { I18nManager, StyleSheet, View } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

import { colors } from '../../../../styles/theme';

const SKYLINE =
  'M-80 124V70h50V50h40v30h22V38h34v50h18V60h30v24h22a22 22 0 0 1 44 0h8V40l5-16 5 16v44h20V52h36v26h26V34h36v42h34V56h50v68z';

/** A drawing of a bus that pulls up at a stop, in the direction of reading. */
const BusAtStop = () => (
  <View aria-hidden style={styles.sky}>
    <Svg width="100%" height={144} viewBox="0 0 320 144">
      <Path d={SKYLINE} fill={colors.white} opacity={0.08} />
      <Rect x={-160} y={124} width={640} height={20} fill={colors.text} opacity={0.35} />
      <Rect x={48} y={56} width={160} height={58} rx={12} fill={colors.white} />
      <Rect x={48} y={94} width={160} height={5} fill={colors.amber} />
      <G fill={colors.teal}>
        {[58, 86, 114, 142].map((x) => (
          <Rect key={x} x={x} y={66} width={23} height={21} rx={4} />
        ))}
        <Rect x={178} y={66} width={22} height={42} rx={4} />
      </G>
      <G fill={colors.paleTeal} stroke={colors.text} strokeWidth={7}>
        <Circle cx={80} cy={114} r={8} />
        <Circle cx={158} cy={114} r={8} />
      </G>
      <Rect x={254} y={60} width={4} height={64} fill={colors.white} />
      <Circle cx={256} cy={48} r={14} fill={colors.amber} stroke={colors.white} strokeWidth={4} />
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  sky: { backgroundColor: colors.teal, transform: [{ scaleX: I18nManager.isRTL ? -1 : 1 }] },
});

export default BusAtStop;
