import { useTranslation } from 'react-i18next';

import IconButton from '../../../../components/IconButton';
import LineBadge from '../../../../components/LineBadge';
import Panel from '../../../../components/Panel';
import Row from '../../../../components/Row';
import { colors } from '../../../../styles/theme';
import { useOtherDay } from '../../useOtherDay';
import { useTripLinks } from '../useTripLinks';

const FinishedTrip = ({ trip }) => {
  const { t } = useTranslation();
  const links = useTripLinks(trip);
  const otherDayOf = useOtherDay();

  const details = [
    otherDayOf(trip),
    trip.departAt,
    t(`common.tripStatuses.${trip.status}`),
    trip.isEndUntold ? t('trips.endUntold') : trip.cancelReason,
  ];

  return (
    <Panel holdsRows>
      <Row
        start={<LineBadge line={trip.line} size={32} />}
        title={trip.line.name}
        description={details.filter(Boolean).join(' · ')}
        end={<IconButton {...links.roster} iconColor={colors.teal} />}
      />
    </Panel>
  );
};

export default FinishedTrip;
