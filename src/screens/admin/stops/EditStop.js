import { useTranslation } from 'react-i18next';

import PlaceField from './components/PlaceField';
import { readCoordinates, writeCoordinates } from '../../../../domain/coordinates';
import { stopSchema } from '../../../../domain/schemas/admin';
import { readWith } from '../../../../domain/schemas/fields';
import FormScreen from '../../../components/form/FormScreen';
import TextField from '../../../components/form/TextField';
import { useCloseScreen } from '../../../components/form/useCloseScreen';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useStops } from '../../../state/lines';
import DeleteButton from '../components/DeleteButton';
import { useSaveRecord } from '../useSaveRecord';

// The form takes latitude and longitude as one pasted text.
const stopFormSchema = stopSchema
  .pick({ name: true, scheduledOffsetMin: true })
  .extend({ place: readWith(readCoordinates, 'coordinates_invalid') });

const EditStop = ({ route }) => {
  const { lineId, stop } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const otherStops = useStops(lineId).data?.filter(({ id }) => id !== stop?.id) ?? [];
  const addAt = `/admin/lines/${lineId}/stops`;
  const save = useSaveRecord({ record: stop, addAt, editAt: '/admin/stops' });
  const lastStop = otherStops.at(-1);
  const firstOffset = lastStop ? '' : 0;
  const form = useSchemaForm({
    schema: stopFormSchema,
    defaultValues: {
      name: stop?.name ?? '',
      scheduledOffsetMin: String(stop?.scheduledOffsetMin ?? firstOffset),
      place: stop ? writeCoordinates(stop) : '',
    },
    onSubmit: async ({ place, ...values }) => {
      await save({ ...values, ...place });
      closeScreen();
    },
  });

  return (
    <FormScreen form={form} title={t(stop ? 'admin.editStop' : 'admin.newStop')}>
      <TextField form={form} name="name" label={t('admin.stopName')} />
      <TextField
        form={form}
        name="scheduledOffsetMin"
        label={t('admin.offset')}
        hint={
          !stop &&
          lastStop &&
          t('admin.newStopOffsetHint', { minutes: lastStop.scheduledOffsetMin })
        }
        keyboardType="number-pad"
      />
      <PlaceField form={form} otherStops={otherStops} />
      {stop && (
        <DeleteButton
          path={`/admin/stops/${stop.id}`}
          label={t('admin.deleteStop')}
          title={t('admin.deleteNamed', { name: stop.name })}
          body={t('admin.cannotBeUndone')}
        />
      )}
    </FormScreen>
  );
};

export default EditStop;
