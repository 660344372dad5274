import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { colors } from '../../../../styles/theme';

// Every pass has the same length, which makes a code of 41 modules a side. Readers need 4 around it.
const MARGIN_RATIO = 4 / 41;

/** `size` includes the white margin. */
const PassCode = ({ passToken, size }) => {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t('rider.passCode')} accessibilityIgnoresInvertColors>
      <QRCode
        value={passToken}
        size={size}
        quietZone={size * MARGIN_RATIO}
        ecl="M"
        color={colors.black}
        backgroundColor={colors.white}
      />
    </View>
  );
};

export default PassCode;
