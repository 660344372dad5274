import { useTranslation } from 'react-i18next';

import Row from '../../../components/Row';
import StateMessage from '../../../components/StateMessage';
import { describePlan } from '../../../i18n/describePlan';
import { usePlans } from '../../../state/lines';
import ListScreen from '../components/ListScreen';

const LinePlans = ({ navigation, route }) => {
  const { lineId } = route.params;
  const { t } = useTranslation();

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
          {...describePlan(plan)}
          onPress={() => navigation.navigate('EditPlan', { lineId, plan })}
        />
      )}
    />
  );
};

export default LinePlans;
