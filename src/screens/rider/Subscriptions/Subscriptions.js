import { useTranslation } from 'react-i18next';

import SubscriptionPanel from './components/SubscriptionPanel';
import Button from '../../../components/Button';
import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import StateMessage from '../../../components/StateMessage';
import { isCurrent } from '../../../state/subscriptionRules';
import { useSubscriptions } from '../../../state/subscriptions';

const Subscriptions = ({ navigation }) => {
  const { t } = useTranslation();
  const subscriptionsQuery = useSubscriptions();
  const browseLines = (
    <Button label={t('rider.browseLines')} onPress={() => navigation.navigate('Lines')} />
  );

  return (
    <Screen title={t('rider.subscriptions')} pullsToRefresh>
      <Loaded queries={[subscriptionsQuery]}>
        {(subscriptions) =>
          subscriptions.length === 0 ? (
            <StateMessage icon="receipt-text-outline" title={t('rider.noSubscription')}>
              {browseLines}
            </StateMessage>
          ) : (
            <>
              {subscriptions.map((subscription) => (
                <SubscriptionPanel
                  key={subscription.id}
                  subscription={subscription}
                  isCurrent={isCurrent(subscription, subscriptions)}
                />
              ))}
              {subscriptions.every(({ status }) => status === 'cancelled') && browseLines}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
};

export default Subscriptions;
