import { useTranslation } from 'react-i18next';

import AskFirstButton from '../../../components/AskFirstButton';
import Row from '../../../components/Row';
import StateMessage from '../../../components/StateMessage';
import { formatPhone } from '../../../i18n/format';
import { useWrite } from '../../../state/api';
import { useList } from '../../../state/queries';
import ListScreen from '../components/ListScreen';

const LineSupervisors = ({ navigation, route }) => {
  const { lineId } = route.params;
  const { t } = useTranslation();
  const write = useWrite();
  const path = `/admin/lines/${lineId}/supervisors`;

  return (
    <ListScreen
      title={t('admin.supervisors')}
      query={useList(path)}
      addLabel={t('admin.addSupervisor')}
      onAdd={() => navigation.navigate('AddSupervisor', { lineId })}
      empty={
        <StateMessage
          icon="account-tie-outline"
          title={t('admin.noSupervisors')}
          body={t('admin.noSupervisorsHint')}
        />
      }
      renderRow={({ id, name, phone }) => (
        <Row
          title={name}
          description={formatPhone(phone)}
          end={
            <AskFirstButton
              key={id}
              label={t('admin.remove')}
              title={t('admin.removeTitle', { name })}
              body={t('admin.removeBody')}
              onConfirm={() => write(`DELETE ${path}/${id}`)}
            />
          }
        />
      )}
    />
  );
};

export default LineSupervisors;
