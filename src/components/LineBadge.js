import { useTranslation } from 'react-i18next';
import { Avatar } from 'react-native-paper';

import { fonts } from '../styles/fonts';

const LineBadge = ({ line, size = 40 }) => {
  const { t } = useTranslation();

  return (
    <Avatar.Text
      accessible
      aria-label={t('common.lineNumber', { number: line.number })}
      label={String(line.number)}
      size={size}
      maxFontSizeMultiplier={1}
      style={{ backgroundColor: line.color }}
      labelStyle={{ fontFamily: fonts.labelLarge.fontFamily, fontSize: size * 0.42 }}
    />
  );
};

export default LineBadge;
