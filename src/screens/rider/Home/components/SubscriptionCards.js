import NoSubscription from './NoSubscription';
import RideCard from './RideCard';
import WaitingCard from './WaitingCard';
import { dateAt, MINUTE, timeAt } from '../../../../../domain/time';
import { useNow } from '../../../../state/clock';
import { isActive, subscriptionsForHome } from '../../../../state/subscriptionRules';
import { useUser } from '../../../../state/user';

const SubscriptionCards = ({ subscriptions }) => {
  const now = useNow(MINUTE);
  const { utcOffsetMinutes } = useUser().organization;
  const shown = subscriptionsForHome(subscriptions, {
    today: dateAt(now, utcOffsetMinutes),
    time: timeAt(now, utcOffsetMinutes),
  });

  if (shown.length === 0) return <NoSubscription />;
  return shown.map((subscription) => {
    const Card = isActive(subscription) ? RideCard : WaitingCard;
    return <Card key={subscription.id} subscription={subscription} />;
  });
};

export default SubscriptionCards;
