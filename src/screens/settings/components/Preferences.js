import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import LanguageDialog from '../../../components/LanguageDialog';
import Panel from '../../../components/Panel';
import Row from '../../../components/Row';
import { useOwnGovernorate } from '../../../state/governorates';

const Preferences = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const governorate = useOwnGovernorate();
  const [isChangingLanguage, setIsChangingLanguage] = useState(false);

  return (
    <Panel holdsRows>
      <Row
        icon="translate"
        title={t('settings.language')}
        description={t('settings.thisLanguage')}
        onPress={() => setIsChangingLanguage(true)}
      />
      <Row
        icon="map-marker-outline"
        title={t('settings.governorate')}
        description={governorate?.name}
        onPress={() => navigation.navigate('GovernoratePicker')}
      />
      {isChangingLanguage && <LanguageDialog onDismiss={() => setIsChangingLanguage(false)} />}
    </Panel>
  );
};

export default Preferences;
