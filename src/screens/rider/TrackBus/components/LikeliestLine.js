import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import Loaded from '../../../../components/Loaded';
import Screen from '../../../../components/Screen';
import { useLinesToFollow } from '../../../../state/tracking/useLinesToFollow';
import NoLinesToFollow from '../../components/NoLinesToFollow';

/** Picks a line for someone who opened Track bus without one. */
const LikeliestLine = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { queries, lines } = useLinesToFollow();
  const lineId = queries.every(({ data }) => data) ? lines[0]?.id : undefined;

  useEffect(() => {
    if (lineId) navigation.setParams({ lineId });
  }, [navigation, lineId]);

  return (
    <Screen title={t('tracking.title')} pullsToRefresh>
      <Loaded queries={queries}>{() => !lineId && <NoLinesToFollow />}</Loaded>
    </Screen>
  );
};

export default LikeliestLine;
