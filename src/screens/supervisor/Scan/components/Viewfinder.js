import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import IconButton from '../../../../components/IconButton';
import { useDevice } from '../../../../state/device';
import { useIsOnShow } from '../../../../state/useIsOnShow';
import { colors, space } from '../../../../styles/theme';

const CORNERS =
  'M2 20V9a7 7 0 0 1 7-7h11M80 2h11a7 7 0 0 1 7 7v11M98 80v11a7 7 0 0 1-7 7H80M20 98H9a7 7 0 0 1-7-7V80';

const Viewfinder = ({ onCode, onError }) => {
  const { t } = useTranslation();
  const { scanner } = useDevice();
  const isOnShow = useIsOnShow();
  const [isTorchOn, setIsTorchOn] = useState(false);

  // Android releases the camera only when it is unmounted.
  return (
    <View style={styles.viewfinder}>
      {isOnShow && <scanner.Camera isTorchOn={isTorchOn} onCode={onCode} onError={onError} />}
      <View style={[StyleSheet.absoluteFill, styles.frame]}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNERS}
            fill="none"
            stroke={colors.white}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <IconButton
        icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
        label={isTorchOn ? t('scanning.torchOff') : t('scanning.torchOn')}
        iconColor={isTorchOn ? colors.text : colors.white}
        containerColor={isTorchOn ? colors.white : colors.teal}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: space.s,
    backgroundColor: colors.text,
  },
  frame: { paddingHorizontal: 2 * space.xxl, paddingVertical: space.l, pointerEvents: 'none' },
});

export default Viewfinder;
