import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';

import { daysBetween } from '../../../../domain/time';
import Button from '../../../components/Button';
import { formatMoney } from '../../../i18n/format';
import { useToday } from '../../../state/clock';
import { isActive } from '../../../state/subscriptionRules';
import { useNextStep } from '../useNextStep';

const BUTTONS = {
  pay: { icon: 'tray-arrow-up', labelKey: 'rider.uploadReceipt' },
  sendDraft: { icon: 'file-document-edit-outline', labelKey: 'rider.openDraft' },
  reupload: { icon: 'tray-arrow-up', labelKey: 'rider.reupload' },
  renew: { icon: 'autorenew', labelKey: 'rider.renew' },
  renewSoon: { icon: 'autorenew', labelKey: 'rider.renew' },
};

/** What a subscription is waiting for, with the button that moves it on. */
const NextStep = ({ subscription }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const step = useNextStep(subscription);
  if (!step) return null;

  const { id, amountDue, currency, endAt, receipts } = subscription;
  const button = BUTTONS[step];

  return (
    <>
      <Text variant="bodyLarge">
        {t(`rider.steps.${step}`, {
          amount: formatMoney(amountDue, currency),
          reason: receipts[0]?.reason,
          count: daysBetween(today, endAt ?? today),
        })}
      </Text>
      {button && (
        <Button
          kind={isActive(subscription) ? 'secondary' : 'primary'}
          icon={button.icon}
          label={t(button.labelKey)}
          onPress={() => navigation.navigate('UploadReceipt', { subscriptionId: id })}
        />
      )}
    </>
  );
};

export default NextStep;
