import { useTranslation } from 'react-i18next';

import ListScreen from './components/ListScreen';
import OrganizationPanel from './components/OrganizationPanel';
import LineBadge from '../../components/LineBadge';
import Row from '../../components/Row';
import SectionTitle from '../../components/SectionTitle';
import StateMessage from '../../components/StateMessage';
import Tag from '../../components/Tag';
import { useDirectionName } from '../../i18n/useDirectionName';
import { useList } from '../../state/queries';

const Admin = ({ navigation }) => {
  const { t } = useTranslation();
  const directionName = useDirectionName();

  return (
    <ListScreen
      title={t('admin.title')}
      query={useList('/admin/lines')}
      addLabel={t('admin.addLine')}
      onAdd={() => navigation.navigate('EditLine', {})}
      header={
        <>
          <OrganizationPanel />
          <SectionTitle>{t('admin.lines')}</SectionTitle>
        </>
      }
      empty={<StateMessage icon="bus" title={t('admin.noLines')} body={t('admin.noLinesHint')} />}
      renderRow={(line) => (
        <Row
          start={<LineBadge line={line} />}
          title={line.name}
          description={`${directionName(line.direction)} · ${t('common.stops', { count: line.stopCount })}`}
          end={line.active ? undefined : <Tag label={t('admin.inactive')} />}
          onPress={() => navigation.navigate('LineSetup', { lineId: line.id })}
        />
      )}
    />
  );
};

export default Admin;
