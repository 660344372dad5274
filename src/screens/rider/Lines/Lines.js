import { useTranslation } from 'react-i18next';

import GovernorateRow from './components/GovernorateRow';
import LineList from './components/LineList';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import StateMessage from '../../../components/StateMessage';
import { useUser } from '../../../state/user';

const Lines = ({ navigation }) => {
  const { t } = useTranslation();
  const { governorateId } = useUser();
  const pickGovernorate = () => navigation.navigate('GovernoratePicker');

  return (
    <Screen title={t('rider.lines')} scrolls={!governorateId}>
      {governorateId ? (
        <>
          <GovernorateRow onChange={pickGovernorate} />
          <LineList governorateId={governorateId} />
        </>
      ) : (
        <StateMessage
          icon="map-marker-outline"
          title={t('rider.noGovernorate')}
          body={t('rider.noGovernorateHint')}>
          <Button label={t('rider.chooseGovernorate')} onPress={pickGovernorate} />
        </StateMessage>
      )}
    </Screen>
  );
};

export default Lines;
