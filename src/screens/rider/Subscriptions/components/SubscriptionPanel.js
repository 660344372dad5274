import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Divider, Text } from 'react-native-paper';

import CancelSubscription from './CancelSubscription';
import ReceiptRow from './ReceiptRow';
import Button from '../../../../components/Button';
import LineHeading from '../../../../components/LineHeading';
import Panel from '../../../../components/Panel';
import { isActive, isCancellable } from '../../../../state/subscriptionRules';
import common from '../../../../styles/common';
import Journey from '../../components/Journey';
import NextStep from '../../components/NextStep';
import SubscriptionStatus from '../../components/SubscriptionStatus';
import { useNextStep } from '../../useNextStep';

/** One that is not `isCurrent` has given way to another on its line, and takes no more receipts. */
const SubscriptionPanel = ({ subscription, isCurrent }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const step = useNextStep(subscription);
  const { id, line, planKind, status, receipts } = subscription;
  const stepGivesReason = isCurrent && step === 'reupload';

  return (
    <Panel>
      <LineHeading line={line} detail={t(`common.planKinds.${planKind}`)} />
      <Journey subscription={subscription} />
      <Divider />
      <SubscriptionStatus subscription={subscription} />
      {isCurrent && <NextStep subscription={subscription} />}
      {isActive(subscription) && !step && (
        <Button
          kind="secondary"
          icon="autorenew"
          label={t('rider.renew')}
          onPress={() => navigation.navigate('UploadReceipt', { subscriptionId: id })}
        />
      )}
      {receipts.length > 0 && (
        <Text variant="titleSmall" role="heading" style={common.muted}>
          {t('rider.receipts')}
        </Text>
      )}
      {receipts.map((receipt, index) => (
        <ReceiptRow
          key={receipt.id}
          receipt={receipt}
          isCancelled={status === 'cancelled'}
          showsReason={index > 0 || !stepGivesReason}
        />
      ))}
      {isCancellable(subscription) && <CancelSubscription subscription={subscription} />}
    </Panel>
  );
};

export default SubscriptionPanel;
