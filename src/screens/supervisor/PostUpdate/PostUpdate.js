import { useTranslation } from 'react-i18next';

import UpdateForm from './components/UpdateForm';
import Loaded from '../../../components/Loaded';
import Screen from '../../../components/Screen';
import StateMessage from '../../../components/StateMessage';
import { useList } from '../../../state/queries';
import { useTodayTrips } from '../../../state/trips';

const PostUpdate = ({ route }) => {
  const { t } = useTranslation();
  const linesQuery = useList('/lines/supervised');
  const tripsQuery = useTodayTrips();

  if (linesQuery.data?.length > 0 && tripsQuery.data) {
    return <UpdateForm lines={linesQuery.data} trips={tripsQuery.data} about={route.params} />;
  }
  return (
    <Screen title={t('trips.postUpdate')}>
      <Loaded queries={[linesQuery, tripsQuery]}>
        {() => (
          <StateMessage
            icon="bullhorn-outline"
            title={t('trips.noLines')}
            body={t('trips.noLinesHint')}
          />
        )}
      </Loaded>
    </Screen>
  );
};

export default PostUpdate;
