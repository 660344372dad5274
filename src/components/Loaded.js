import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import Button from './Button';
import StateMessage from './StateMessage';
import { describeError } from '../i18n/describeError';
import { usePullToRefresh } from '../state/usePullToRefresh';
import { colors, space } from '../styles/theme';

/** Calls `children` with each query's data once all have some. Until then it shows why not. */
const Loaded = ({ queries, children }) => {
  const { t } = useTranslation();
  const { refreshing, onRefresh } = usePullToRefresh();

  const missing = queries.find(({ data }) => data === undefined);
  if (!missing) return children(...queries.map(({ data }) => data));

  const retry = (
    <Button kind="secondary" label={t('common.retry')} isBusy={refreshing} onPress={onRefresh} />
  );
  if (missing.isPaused) {
    return (
      <StateMessage
        icon="cloud-off-outline"
        title={t('common.notSavedYet')}
        body={t('common.notSavedYetHint')}>
        {retry}
      </StateMessage>
    );
  }
  if (missing.isError) {
    return (
      <StateMessage
        icon="alert-circle-outline"
        title={t('common.loadFailed')}
        body={describeError(missing.error)}>
        {retry}
      </StateMessage>
    );
  }
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.teal}
      style={styles.spinner}
    />
  );
};

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.xxl },
});

export default Loaded;
