import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Panel from '../../../../components/Panel';
import ReviewReceiptsRow from '../../../../components/ReviewReceiptsRow';
import Row from '../../../../components/Row';
import { useUser } from '../../../../state/user';

/** `offersUpdate` is for when no trip's card is there to post from. */
const Shortcuts = ({ offersUpdate }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { role } = useUser();

  return (
    <Panel holdsRows>
      <ReviewReceiptsRow />
      {offersUpdate && (
        <Row
          icon="bullhorn-outline"
          title={t('trips.postUpdate')}
          onPress={() => navigate('PostUpdate')}
        />
      )}
      <Row icon="seat-passenger" title={t('trips.myRides')} onPress={() => navigate('Home')} />
      {role === 'admin' && (
        <Row
          icon="shield-account-outline"
          title={t('admin.title')}
          onPress={() => navigate('Admin')}
        />
      )}
    </Panel>
  );
};

export default Shortcuts;
