import { Divider } from 'react-native-paper';

import LineHeading from '../../../../components/LineHeading';
import Panel from '../../../../components/Panel';
import Journey from '../../components/Journey';
import NextStep from '../../components/NextStep';
import SubscriptionStatus from '../../components/SubscriptionStatus';

/** A subscription that can't be ridden until it is paid, reviewed or renewed. */
const WaitingCard = ({ subscription }) => (
  <Panel>
    <LineHeading line={subscription.line} />
    <Journey subscription={subscription} />
    <Divider />
    <SubscriptionStatus subscription={subscription} />
    <NextStep subscription={subscription} />
  </Panel>
);

export default WaitingCard;
