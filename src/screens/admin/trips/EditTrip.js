import { useTranslation } from 'react-i18next';

import { tripChangeSchema } from '../../../../domain/schemas/admin';
import DateTimeField from '../../../components/form/DateTimeField';
import FormScreen from '../../../components/form/FormScreen';
import { useCloseScreen } from '../../../components/form/useCloseScreen';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { formatDay } from '../../../i18n/format';
import { useWrite } from '../../../state/api';
import DeleteButton from '../components/DeleteButton';

const EditTrip = ({ route }) => {
  const { id, date, departAt } = route.params.trip;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const write = useWrite();
  const form = useSchemaForm({
    schema: tripChangeSchema,
    defaultValues: { date, departAt },
    onSubmit: async (values) => {
      await write(`PATCH /admin/trips/${id}`, values);
      closeScreen();
    },
  });
  const when = { day: formatDay(date), time: departAt };

  return (
    <FormScreen form={form} title={t('admin.editTrip')}>
      <DateTimeField form={form} name="departAt" mode="time" label={t('admin.departAt')} />
      <DateTimeField form={form} name="date" mode="date" label={t('admin.day')} />
      <DeleteButton
        path={`/admin/trips/${id}`}
        label={t('admin.deleteTrip')}
        title={t('admin.deleteTripTitle')}
        body={t('admin.deleteTripBody', when)}
      />
      <DeleteButton
        path={`/admin/trips/${id}?andLater=true`}
        label={t('admin.deleteLaterTrips')}
        title={t('admin.deleteLaterTripsTitle')}
        body={t('admin.deleteLaterTripsBody', when)}
      />
    </FormScreen>
  );
};

export default EditTrip;
