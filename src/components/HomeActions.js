import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconButton from './IconButton';
import InboxButton from './InboxButton';

/** The buttons in the pill of a home screen. */
const HomeActions = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <InboxButton />
      <IconButton
        icon="cog-outline"
        label={t('common.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
};

export default HomeActions;
