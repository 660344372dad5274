import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Tag from './Tag';
import { useIsOffline } from '../state/connection';
import { space } from '../styles/theme';

const OfflineLabel = () => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (!isOffline) return null;

  return (
    <View aria-live="polite" style={styles.label}>
      <Tag tone="warning" icon="cloud-off-outline" label={t('common.offline')} />
    </View>
  );
};

const styles = StyleSheet.create({
  label: { alignSelf: 'center', marginBottom: space.xs },
});

export default OfflineLabel;
