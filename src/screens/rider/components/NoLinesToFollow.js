import { useTranslation } from 'react-i18next';

import StateMessage from '../../../components/StateMessage';

const NoLinesToFollow = () => {
  const { t } = useTranslation();

  return <StateMessage icon="bus" title={t('tracking.noLines')} body={t('tracking.noLinesHint')} />;
};

export default NoLinesToFollow;
