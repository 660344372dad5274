import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import WeekdaysField from './components/WeekdaysField';
import { tripChangeSchema, tripsSchema } from '../../../../domain/schemas/admin';
import Panel from '../../../components/Panel';
import DateTimeField from '../../../components/form/DateTimeField';
import FormScreen from '../../../components/form/FormScreen';
import Options from '../../../components/form/Options';
import { useCloseScreen } from '../../../components/form/useCloseScreen';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useWrite } from '../../../state/api';
import { useToday } from '../../../state/clock';
import { useToast } from '../../../state/toast';

const SUNDAY_TO_THURSDAY = [0, 1, 2, 3, 4];

const AddTrips = ({ route }) => {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const write = useWrite();
  const toast = useToast();
  const [repeats, setRepeats] = useState(true);
  const form = useSchemaForm({
    schema: repeats ? tripsSchema : tripChangeSchema.required(),
    defaultValues: {
      date: useToday(),
      departAt: '',
      repeat: { weekdays: SUNDAY_TO_THURSDAY, until: '' },
    },
    onSubmit: async (values) => {
      const { items } = await write(`POST /admin/lines/${route.params.lineId}/trips`, values);
      toast(t('admin.tripsAdded', { count: items.length }));
      closeScreen();
    },
  });
  const repeatOptions = [
    { value: true, title: t('admin.everyWeek') },
    { value: false, title: t('admin.once') },
  ];

  return (
    <FormScreen form={form} title={t('admin.newTrips')} submitLabel={t('admin.addTrips')}>
      <Panel holdsRows>
        <Options options={repeatOptions} chosen={repeats} onChoose={setRepeats} />
      </Panel>
      <DateTimeField form={form} name="departAt" mode="time" label={t('admin.departAt')} />
      <DateTimeField
        form={form}
        name="date"
        mode="date"
        label={t(repeats ? 'admin.firstDay' : 'admin.day')}
      />
      {repeats && (
        <>
          <DateTimeField form={form} name="repeat.until" mode="date" label={t('admin.lastDay')} />
          <WeekdaysField form={form} />
        </>
      )}
    </FormScreen>
  );
};

export default AddTrips;
