import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../../components/Button';
import { usePullToRefresh } from '../../../../state/usePullToRefresh';
import { space } from '../../../../styles/theme';

const RetryLive = () => {
  const { t } = useTranslation();
  const { refreshing, onRefresh } = usePullToRefresh();

  return (
    <Button
      kind="secondary"
      icon="refresh"
      label={t('common.retry')}
      isBusy={refreshing}
      onPress={onRefresh}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: { marginHorizontal: space.l, marginVertical: space.s },
});

export default RetryLive;
