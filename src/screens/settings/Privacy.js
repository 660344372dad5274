import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';

import Panel from '../../components/Panel';
import Screen from '../../components/Screen';

const SECTIONS = [
  'kept',
  'seenBy',
  'location',
  'fingerprint',
  'onPhone',
  'others',
  'howLong',
  'choices',
];

const Privacy = () => {
  const { t } = useTranslation();

  return (
    <Screen title={t('settings.privacy')}>
      {SECTIONS.map((section) => (
        <Panel key={section} title={t(`settings.privacyNotice.${section}.title`)}>
          <Text variant="bodyLarge">{t(`settings.privacyNotice.${section}.body`)}</Text>
        </Panel>
      ))}
    </Screen>
  );
};

export default Privacy;
