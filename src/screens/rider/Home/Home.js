import { useTranslation } from 'react-i18next';

import NotificationBanner from './components/NotificationBanner';
import Shortcuts from './components/Shortcuts';
import SubscriptionCards from './components/SubscriptionCards';
import HomeActions from '../../../components/HomeActions';
import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import { firstNameOf } from '../../../i18n/names';
import { useSubscriptions } from '../../../state/subscriptions';
import { useUser } from '../../../state/user';

const Home = () => {
  const { t } = useTranslation();
  const user = useUser();
  const subscriptionsQuery = useSubscriptions();

  return (
    <Screen
      title={t('rider.greeting', { name: firstNameOf(user.name) })}
      actions={<HomeActions />}
      pullsToRefresh>
      <Loaded queries={[subscriptionsQuery]}>
        {(subscriptions) => <SubscriptionCards subscriptions={subscriptions} />}
      </Loaded>
      <NotificationBanner />
      <Shortcuts />
    </Screen>
  );
};

export default Home;
