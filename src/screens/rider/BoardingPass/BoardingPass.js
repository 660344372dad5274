import { useTranslation } from 'react-i18next';

import FullScreenPass from './components/FullScreenPass';
import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import { useSubscription } from '../../../state/subscriptions';
import SeeSubscriptions from '../components/SeeSubscriptions';

const BoardingPass = ({ route }) => {
  const { t } = useTranslation();
  const query = useSubscription(route.params.subscriptionId);
  const subscription = query.data;

  if (subscription?.passToken && subscription.status !== 'cancelled') {
    return <FullScreenPass subscription={subscription} />;
  }
  return (
    <Screen title={t('rider.boardingPass')} pullsToRefresh>
      <Loaded queries={[query]}>
        {() => (
          <SeeSubscriptions icon="qrcode" title={t('rider.noPass')} body={t('rider.noPassHint')} />
        )}
      </Loaded>
    </Screen>
  );
};

export default BoardingPass;
