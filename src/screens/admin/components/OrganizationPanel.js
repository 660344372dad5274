import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Panel from '../../../components/Panel';
import Row from '../../../components/Row';
import Tag from '../../../components/Tag';
import { useList } from '../../../state/queries';
import { useUser } from '../../../state/user';

const OrganizationPanel = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { organization } = useUser();
  const requestCount = useList('/admin/deletion-requests').data?.length;

  return (
    <Panel title={organization.name} holdsRows>
      <Row
        icon="cash"
        title={t('admin.paymentNote')}
        description={organization.paymentNote ? undefined : t('admin.noPaymentNote')}
        onPress={() => navigation.navigate('PaymentNote')}
      />
      <Row
        icon="account-remove-outline"
        title={t('admin.deletionRequests')}
        end={requestCount ? <Tag tone="warning" label={String(requestCount)} /> : undefined}
        onPress={() => navigation.navigate('DeletionRequests')}
      />
    </Panel>
  );
};

export default OrganizationPanel;
