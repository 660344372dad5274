import { useTranslation } from 'react-i18next';

import ListScreen from './components/ListScreen';
import AskFirstButton from '../../components/AskFirstButton';
import Note from '../../components/Note';
import Row from '../../components/Row';
import StateMessage from '../../components/StateMessage';
import { formatDate, formatPhone } from '../../i18n/format';
import { useWrite } from '../../state/api';
import { useList } from '../../state/queries';

const DeletionRequests = () => {
  const { t } = useTranslation();
  const write = useWrite();

  return (
    <ListScreen
      title={t('admin.deletionRequests')}
      query={useList('/admin/deletion-requests')}
      header={<Note text={t('admin.deletionsHint')} />}
      empty={<StateMessage icon="account-check-outline" title={t('admin.noDeletionRequests')} />}
      renderRow={({ id, name, phone, dueDate }) => (
        <Row
          title={name}
          description={`${formatPhone(phone)}\n${t('admin.due', { date: formatDate(dueDate) })}`}
          end={
            <AskFirstButton
              key={id}
              label={t('admin.eraseNow')}
              title={t('admin.eraseTitle', { name })}
              body={t('admin.eraseBody')}
              onConfirm={() => write(`POST /admin/deletion-requests/${id}/erase`)}
            />
          }
        />
      )}
    />
  );
};

export default DeletionRequests;
