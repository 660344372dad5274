import { useAtomValue, useSetAtom } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BusAlertDialog from './BusAlertDialog';
import Panel from '../../../components/Panel';
import Row from '../../../components/Row';
import { changePermissionAtom, permissionAtom } from '../../../state/alerts/permission';
import { useShowError } from '../../../state/toast';
import { useUser } from '../../../state/user';

const AlertSettings = () => {
  const { t } = useTranslation();
  const { busAlertMinutes } = useUser();
  const permission = useAtomValue(permissionAtom);
  const changePermission = useSetAtom(changePermissionAtom);
  const showError = useShowError();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <Panel title={t('alerts.title')} holdsRows>
      <Row
        icon={permission === 'allowed' ? 'bell-outline' : 'bell-off-outline'}
        title={t('alerts.onThisPhone')}
        description={permission && t(`alerts.permissions.${permission}`)}
        onPress={() => changePermission().catch(showError)}
      />
      <Row
        icon="bus-clock"
        title={t('alerts.busAlert')}
        description={t(`alerts.busAlertChoices.${busAlertMinutes}`)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <BusAlertDialog busAlertMinutes={busAlertMinutes} onDismiss={() => setIsChoosing(false)} />
      )}
    </Panel>
  );
};

export default AlertSettings;
