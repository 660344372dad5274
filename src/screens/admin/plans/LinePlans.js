import { useTranslation } from 'react-i18next';

import Row from '../../../components/Row';
import StateMessage from '../../../components/StateMessage';
import { formatMoney } from '../../../i18n/format';
import { usePlans } from '../../../state/lines';
import ListScreen from '../components/ListScreen';

const LinePlans = ({ navigation, route }) => {
  const { lineId } = route.params;
  const { t } = useTranslation();

  const termsOf = ({ price, currency, durationDays }) =>
    `${formatMoney(price, currency)} · ${t('common.days', { count: durationDays })}`;

  return (
    <ListScreen
      title={t('admin.plans')}
      query={usePlans(lineId)}
      addLabel={t('admin.addPlan')}
      onAdd={() => navigation.navigate('EditPlan', { lineId })}
      empty={
        <StateMessage
          icon="ticket-outline"
          title={t('admin.noPlans')}
          body={t('admin.noPlansHint')}
        />
      }
      renderRow={(plan) => (
        <Row
          title={t(`common.planKinds.${plan.kind}`)}
          description={termsOf(plan)}
          onPress={() => navigation.navigate('EditPlan', { lineId, plan })}
        />
      )}
    />
  );
};

export default LinePlans;
