import { useTranslation } from 'react-i18next';

import AlertSettings from './components/AlertSettings';
import DeletionRow from './components/DeletionRow';
import FingerprintToggle from './components/FingerprintToggle';
import Preferences from './components/Preferences';
import Profile from './components/Profile';
import SignOutButton from './components/SignOutButton';
import Panel from '../../components/Panel';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { useSensor } from '../../state/signIn/sensor';

const Settings = ({ navigation }) => {
  const { t } = useTranslation();
  const { kind } = useSensor();

  return (
    <Screen title={t('common.settings')}>
      <Profile />
      <Preferences />
      <AlertSettings />
      <Panel title={t('settings.signingIn')} holdsRows>
        <FingerprintToggle />
        <Row
          icon="cellphone-key"
          title={t('settings.fingerprintPhones', { context: kind })}
          onPress={() => navigation.navigate('FingerprintPhones')}
        />
        <Row
          icon="key-outline"
          title={t('settings.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </Panel>
      <Panel title={t('settings.yourData')} holdsRows>
        <Row
          icon="shield-lock-outline"
          title={t('settings.privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <DeletionRow />
      </Panel>
      <SignOutButton kind="danger" />
    </Screen>
  );
};

export default Settings;
