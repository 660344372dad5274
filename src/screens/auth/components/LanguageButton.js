import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../components/Button';
import LanguageDialog from '../../../components/LanguageDialog';
import { space } from '../../../styles/theme';

/** Named in the other language, for someone who can't read this one. */
const LanguageButton = () => {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <Button
        kind="secondary"
        icon="translate"
        label={t('settings.otherLanguage')}
        onPress={() => setIsAsking(true)}
        style={styles.button}
      />
      {isAsking && <LanguageDialog onDismiss={() => setIsAsking(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', marginTop: space.m, marginHorizontal: space.l },
});

export default LanguageButton;
