import { useTranslation } from 'react-i18next';

import CancelTrip from './CancelTrip';
import NewTimeField from './NewTimeField';
import TripField from './TripField';
import LineBadge from '../../../../components/LineBadge';
import FormScreen from '../../../../components/form/FormScreen';
import SelectField from '../../../../components/form/SelectField';
import TextField from '../../../../components/form/TextField';
import { useDirectionName } from '../../../../i18n/useDirectionName';
import { useUpdateForm } from '../useUpdateForm';

/** `about` is the `{ lineId, tripId }` that it opens with, if any. */
const UpdateForm = ({ lines, trips, about }) => {
  const { t } = useTranslation();
  const directionName = useDirectionName();
  const { form, lineTrips, trip } = useUpdateForm({ lines, trips, about });

  const lineOptions = lines.map((line) => ({
    value: line.id,
    title: `${line.name} · ${directionName(line.direction)}`,
    start: <LineBadge line={line} size={32} />,
  }));

  return (
    <FormScreen form={form} title={t('trips.postUpdate')} submitLabel={t('trips.send')}>
      <SelectField form={form} name="lineId" label={t('trips.line')} options={lineOptions} />
      <TripField form={form} trips={lineTrips} chosenTrip={trip} />
      <TextField
        form={form}
        name="text"
        label={t('trips.message')}
        hint={t('trips.messageHint')}
        multiline
      />
      {trip && <NewTimeField form={form} trip={trip} />}
      {trip && <CancelTrip trip={trip} getMessage={() => form.getValues('text')} />}
    </FormScreen>
  );
};

export default UpdateForm;
