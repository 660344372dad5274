import { useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';

import ActionButton from './ActionButton';
import Dialog from './Dialog';
import Note from './Note';
import { changeLanguageAtom } from '../state/language';

// Without this, a sentence in the other script has its full stop at the wrong end.
const inOwnDirection = (sentence) => `\u2068${sentence}\u2069`;

/** Announces the reload in both languages. Each button is in the language that it leads to. */
const LanguageDialog = ({ onDismiss }) => {
  const { t, i18n } = useTranslation();
  const changeLanguage = useSetAtom(changeLanguageAtom);
  const otherLanguage = i18n.language === 'ar' ? 'en' : 'ar';

  return (
    <Dialog
      title={t('settings.switchLanguageTitle')}
      onDismiss={onDismiss}
      action={
        <ActionButton
          label={t('settings.useThisLanguage', { lng: otherLanguage })}
          worksOffline
          onPress={() => changeLanguage(otherLanguage)}
        />
      }>
      <Text variant="bodyLarge">{t('settings.switchLanguageBody')}</Text>
      <Note
        icon="translate"
        text={inOwnDirection(t('settings.switchLanguageBody', { lng: otherLanguage }))}
      />
    </Dialog>
  );
};

export default LanguageDialog;
