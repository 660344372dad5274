import { useTranslation } from 'react-i18next';

import LineActions from './components/LineActions';
import Plans from './components/Plans';
import StopTimes from './components/StopTimes';
import LineHeading from '../../../components/LineHeading';
import Loaded from '../../../components/Loaded';
import Note from '../../../components/Note';
import Panel from '../../../components/Panel';
import Screen from '../../../components/Screen';
import { useLine, usePlans, useStops } from '../../../state/lines';
import { useLiveLine } from '../../../state/tracking/liveLine';

const isOpenToRiders = (line, stops = [], plans = []) =>
  Boolean(line?.active) && stops.length >= 2 && plans.length > 0;

const LineDetail = ({ route }) => {
  const { t } = useTranslation();
  const { lineId } = route.params;
  const lineQuery = useLine(lineId);
  const stopsQuery = useStops(lineId);
  const plansQuery = usePlans(lineId);
  const { data: live } = useLiveLine(lineId);
  const takesSubscriptions = isOpenToRiders(lineQuery.data, stopsQuery.data, plansQuery.data);

  return (
    <Screen
      title={t('rider.lineDetail')}
      pullsToRefresh
      footer={<LineActions lineId={lineId} takesSubscriptions={takesSubscriptions} />}>
      <Loaded queries={[lineQuery, stopsQuery, plansQuery]}>
        {(line, stops, plans) => (
          <>
            <Panel>
              <LineHeading line={line} detail={t('common.stops', { count: stops.length })} />
              {takesSubscriptions ? (
                <Plans plans={plans} />
              ) : (
                <Note text={t('errors.line_inactive')} />
              )}
            </Panel>
            <StopTimes line={line} stops={stops} live={live} />
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default LineDetail;
