import { useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../../components/ConfirmDialog';
import { changeLanguageAtom } from '../../../state/language';

/** Announces the reload in both languages. Each button is in the language that it leads to. */
const LanguageDialog = ({ onDismiss }) => {
  const { t, i18n } = useTranslation();
  const changeLanguage = useSetAtom(changeLanguageAtom);
  const otherLanguage = i18n.language === 'ar' ? 'en' : 'ar';
  const inOther = { lng: otherLanguage };

  return (
    <ConfirmDialog
      title={t('settings.switchLanguageTitle')}
      body={`${t('settings.switchLanguageBody')}\n${t('settings.switchLanguageBody', inOther)}`}
      label={t('settings.useThisLanguage', inOther)}
      worksOffline
      onConfirm={() => changeLanguage(otherLanguage)}
      onDismiss={onDismiss}
    />
  );
};

export default LanguageDialog;
