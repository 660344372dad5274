import { useTranslation } from 'react-i18next';

import PlanField from './components/PlanField';
import StopFields from './components/StopFields';
import { useSubscribe } from './useSubscribe';
import { subscriptionSchema } from '../../../../domain/schemas/subscriptions';
import Loaded from '../../../components/Loaded';
import Panel from '../../../components/Panel';
import Screen from '../../../components/Screen';
import LeaveGuard from '../../../components/form/LeaveGuard';
import Submit from '../../../components/form/Submit';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useLine, usePlans, useStops } from '../../../state/lines';
import LineHeading from '../components/LineHeading';

const Subscribe = ({ route }) => {
  const { t } = useTranslation();
  const { lineId } = route.params;
  const queries = [useLine(lineId), useStops(lineId), usePlans(lineId)];
  const subscribe = useSubscribe();
  const form = useSchemaForm({
    schema: subscriptionSchema,
    defaultValues: { lineId, planId: '', pickupStopId: '', dropStopId: '' },
    onSubmit: subscribe,
  });

  return (
    <Screen
      title={t('rider.subscribeTitle')}
      footer={<Submit form={form} label={t('rider.continueToPayment')} />}>
      <Loaded queries={queries}>
        {(line, stops, plans) => (
          <>
            <Panel>
              <LineHeading line={line} />
            </Panel>
            <PlanField form={form} plans={plans} />
            <StopFields form={form} stops={stops} />
          </>
        )}
      </Loaded>
      <LeaveGuard form={form} />
    </Screen>
  );
};

export default Subscribe;
