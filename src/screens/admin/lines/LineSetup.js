import { useTranslation } from 'react-i18next';

import LineParts from './components/LineParts';
import ActionButton from '../../../components/ActionButton';
import IconButton from '../../../components/IconButton';
import LineBadge from '../../../components/LineBadge';
import Loaded from '../../../components/Loaded';
import Note from '../../../components/Note';
import Panel from '../../../components/Panel';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import { useDirectionName } from '../../../i18n/useDirectionName';
import { useWrite } from '../../../state/api';
import { useLine } from '../../../state/lines';
import DeleteButton from '../components/DeleteButton';

const LineSetup = ({ navigation, route }) => {
  const { lineId } = route.params;
  const { t } = useTranslation();
  const write = useWrite();
  const directionName = useDirectionName();

  return (
    <Screen title={t('admin.lineSetup')} pullsToRefresh>
      <Loaded queries={[useLine(lineId)]}>
        {(line) => (
          <>
            <Panel holdsRows>
              <Row
                start={<LineBadge line={line} />}
                title={line.name}
                description={directionName(line.direction)}
                end={
                  <IconButton
                    icon="pencil-outline"
                    label={t('admin.editLine')}
                    onPress={() => navigation.navigate('EditLine', { line })}
                  />
                }
              />
            </Panel>
            {!line.active && <Note tone="warning" text={t('admin.inactiveHint')} />}
            <LineParts line={line} />
            <ActionButton
              kind="secondary"
              label={t(line.active ? 'admin.makeInactive' : 'admin.makeActive')}
              onPress={() => write(`PATCH /admin/lines/${lineId}`, { active: !line.active })}
            />
            <DeleteButton
              path={`/admin/lines/${lineId}`}
              label={t('admin.deleteLine')}
              title={t('admin.deleteNamed', { name: line.name })}
              body={t('admin.deleteLineBody')}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default LineSetup;
