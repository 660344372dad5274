import { useTranslation } from 'react-i18next';

import StopFields from './StopFields';
import { subscriptionSchema } from '../../../../../domain/schemas/subscriptions';
import LineHeading from '../../../../components/LineHeading';
import Panel from '../../../../components/Panel';
import ChoiceField from '../../../../components/form/ChoiceField';
import FormScreen from '../../../../components/form/FormScreen';
import { useSchemaForm } from '../../../../components/form/useSchemaForm';
import { describePlan } from '../../../../i18n/describePlan';
import { useSubscribe } from '../useSubscribe';

// Nearly every ride ends, or starts, at the campus or the workplace.
const likelyChoices = ({ line, stops, plans }) => ({
  lineId: line.id,
  planId: plans.length === 1 ? plans[0].id : '',
  pickupStopId: line.direction === 'from_site' ? stops[0]?.id : '',
  dropStopId: line.direction === 'to_site' ? stops.at(-1)?.id : '',
});

const SubscribeForm = ({ line, stops, plans }) => {
  const { t } = useTranslation();
  const subscribe = useSubscribe();
  const form = useSchemaForm({
    schema: subscriptionSchema,
    defaultValues: likelyChoices({ line, stops, plans }),
    onSubmit: subscribe,
  });
  const planOptions = plans.map((plan) => ({ value: plan.id, ...describePlan(plan) }));

  return (
    <FormScreen
      form={form}
      title={t('rider.subscribeTitle')}
      submitLabel={t('rider.continueToPayment')}>
      <Panel>
        <LineHeading line={line} />
      </Panel>
      <ChoiceField form={form} name="planId" label={t('rider.plan')} options={planOptions} />
      <StopFields form={form} stops={stops} />
    </FormScreen>
  );
};

export default SubscribeForm;
