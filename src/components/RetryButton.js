import { useTranslation } from 'react-i18next';

import Button from './Button';
import { usePullToRefresh } from '../state/usePullToRefresh';

/** Reads everything on show again. */
const RetryButton = (props) => {
  const { t } = useTranslation();
  const { refreshing, onRefresh } = usePullToRefresh();

  return (
    <Button
      kind="secondary"
      label={t('common.retry')}
      isBusy={refreshing}
      onPress={onRefresh}
      {...props}
    />
  );
};

export default RetryButton;
