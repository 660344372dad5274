import { useTranslation } from 'react-i18next';

import StateMessage from './StateMessage';

const NoMatches = () => {
  const { t } = useTranslation();

  return <StateMessage icon="magnify" title={t('common.noMatches')} />;
};

export default NoMatches;
