import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Panel from '../../../../components/Panel';
import Row from '../../../../components/Row';
import { formatDay } from '../../../../i18n/format';
import { usePlans } from '../../../../state/lines';
import { useList, usePagedList } from '../../../../state/queries';

/** The four things that a line needs before it can run, and what it has of each. */
const LineParts = ({ line }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plans = usePlans(line.id).data;
  const trips = usePagedList(`/admin/lines/${line.id}/trips`).data;
  const supervisors = useList(`/admin/lines/${line.id}/supervisors`).data;
  const nextTrips = trips?.filter(({ status }) => status === 'scheduled').slice(0, 1);

  const open = (screen) => () => navigation.navigate(screen, { lineId: line.id });
  const summarize = (items, nameOf) => items && (items.map(nameOf).join(' · ') || t('admin.none'));

  return (
    <Panel holdsRows>
      <Row
        icon="map-marker-outline"
        title={t('admin.stops')}
        description={
          line.stopCount ? t('common.stops', { count: line.stopCount }) : t('admin.none')
        }
        onPress={open('LineStops')}
      />
      <Row
        icon="ticket-outline"
        title={t('admin.plans')}
        description={summarize(plans, ({ kind }) => t(`common.planKinds.${kind}`))}
        onPress={open('LinePlans')}
      />
      <Row
        icon="calendar-clock-outline"
        title={t('admin.trips')}
        description={summarize(nextTrips, ({ date, departAt }) =>
          t('admin.nextTrip', { day: formatDay(date), time: departAt })
        )}
        onPress={open('LineTrips')}
      />
      <Row
        icon="account-tie-outline"
        title={t('admin.supervisors')}
        description={summarize(supervisors, ({ name }) => name)}
        onPress={open('LineSupervisors')}
      />
    </Panel>
  );
};

export default LineParts;
