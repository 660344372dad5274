import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import ReviewReceiptsRow from './ReviewReceiptsRow';
import Panel from '../../../../components/Panel';
import Row from '../../../../components/Row';
import { useUser } from '../../../../state/user';

/** `offersUpdate` is for when no trip's card is there to post from. */
const Shortcuts = ({ offersUpdate }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isAdmin = useUser().role === 'admin';

  const shortcuts = [
    offersUpdate && {
      screen: 'PostUpdate',
      icon: 'bullhorn-outline',
      title: t('trips.postUpdate'),
    },
    { screen: 'Home', icon: 'seat-passenger', title: t('trips.myRides') },
    isAdmin && { screen: 'Admin', icon: 'shield-account-outline', title: t('admin.title') },
  ].filter(Boolean);

  return (
    <Panel holdsRows>
      <ReviewReceiptsRow />
      {shortcuts.map(({ screen, icon, title }) => (
        <Fragment key={screen}>
          <Divider />
          <Row icon={icon} title={title} onPress={() => navigate(screen)} />
        </Fragment>
      ))}
    </Panel>
  );
};

export default Shortcuts;
