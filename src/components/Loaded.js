import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import RetryButton from './RetryButton';
import StateMessage from './StateMessage';
import { describeError } from '../i18n/describeError';
import { colors, space } from '../styles/theme';

/** Calls `children` with each query's data once all have some. Until then it shows why not. */
const Loaded = ({ queries, children }) => {
  const { t } = useTranslation();

  const missing = queries.find(({ data }) => data === undefined);
  if (!missing) return children(...queries.map(({ data }) => data));

  if (missing.isPaused) {
    return (
      <StateMessage
        icon="cloud-off-outline"
        title={t('common.notSavedYet')}
        body={t('common.notSavedYetHint')}>
        <RetryButton />
      </StateMessage>
    );
  }
  if (missing.isError) {
    return (
      <StateMessage
        icon="alert-circle-outline"
        title={t('common.loadFailed')}
        body={describeError(missing.error)}>
        <RetryButton />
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
