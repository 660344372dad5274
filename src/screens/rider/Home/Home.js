import { useTranslation } from 'react-i18next';

import Shortcuts from './components/Shortcuts';
import SubscriptionCards from './components/SubscriptionCards';
import IconButton from '../../../components/IconButton';
import InboxButton from '../../../components/InboxButton';
import Loaded from '../../../components/Loaded';
import NotificationBanner from '../../../components/NotificationBanner';
import Screen from '../../../components/Screen';
import { useSubscriptions } from '../../../state/subscriptions';
import { useUser } from '../../../state/user';
import { firstNameOf } from '../names';

const Home = ({ navigation }) => {
  const { t } = useTranslation();
  const user = useUser();
  const subscriptionsQuery = useSubscriptions();

  const actions = (
    <>
      <InboxButton />
      <IconButton
        icon="cog-outline"
        label={t('common.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <Screen
      title={t('rider.greeting', { name: firstNameOf(user.name) })}
      actions={actions}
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
