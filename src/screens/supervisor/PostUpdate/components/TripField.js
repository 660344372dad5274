import { useTranslation } from 'react-i18next';

import SelectField from '../../../../components/form/SelectField';
import { isOver } from '../../../../state/trips';
import { useOtherDay } from '../../useOtherDay';

const TripField = ({ form, trips, chosenTrip }) => {
  const { t } = useTranslation();
  const otherDayOf = useOtherDay();

  const tripOptions = trips
    .filter((trip) => !isOver(trip) || trip === chosenTrip)
    .map((trip) => ({
      value: trip.id,
      title: [otherDayOf(trip), trip.departAt].filter(Boolean).join(' · '),
      description: t(`common.tripStatuses.${trip.status}`),
    }));
  const options = [{ value: null, title: t('trips.wholeLine') }, ...tripOptions];

  return <SelectField form={form} name="tripId" label={t('trips.trip')} options={options} />;
};

export default TripField;
