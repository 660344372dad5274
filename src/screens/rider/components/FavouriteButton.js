import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import { colors } from '../../../styles/theme';

const FavouriteButton = ({ name, isFavourite, color = colors.teal, onPress }) => {
  const { t } = useTranslation();

  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      iconColor={color}
      label={isFavourite ? t('tracking.unfavour', { name }) : t('tracking.favour', { name })}
      onPress={() => onPress()}
    />
  );
};

export default FavouriteButton;
