import { useTranslation } from 'react-i18next';

import SubscribeForm from './components/SubscribeForm';
import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import { useLine, usePlans, useStops } from '../../../state/lines';

const Subscribe = ({ route }) => {
  const { t } = useTranslation();
  const { lineId } = route.params;
  const queries = [useLine(lineId), useStops(lineId), usePlans(lineId)];
  const [line, stops, plans] = queries.map(({ data }) => data);

  if (line && stops && plans) return <SubscribeForm line={line} stops={stops} plans={plans} />;
  return (
    <Screen title={t('rider.subscribeTitle')}>
      <Loaded queries={queries} />
    </Screen>
  );
};

export default Subscribe;
