import { useTranslation } from 'react-i18next';

import ColorField from './components/ColorField';
import { LINE_COLORS } from '../../../../domain/lineColors';
import { DIRECTIONS, lineSchema } from '../../../../domain/schemas/admin';
import Loaded from '../../../components/Loaded';
import ChoiceField from '../../../components/form/ChoiceField';
import FormScreen from '../../../components/form/FormScreen';
import SelectField from '../../../components/form/SelectField';
import TextField from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useDirectionName } from '../../../i18n/useDirectionName';
import { useGovernorates } from '../../../state/governorates';
import { useSaveRecord } from '../useSaveRecord';

const NEW_LINE = {
  name: '',
  number: '',
  governorateId: null,
  direction: 'to_site',
  color: LINE_COLORS.blue,
};

const EditLine = ({ navigation, route }) => {
  const { line } = route.params;
  const { t } = useTranslation();
  const directionName = useDirectionName();
  const governoratesQuery = useGovernorates();
  const save = useSaveRecord({ record: line, addAt: '/admin/lines', editAt: '/admin/lines' });
  const form = useSchemaForm({
    schema: lineSchema,
    defaultValues: line ? { ...line, number: String(line.number) } : NEW_LINE,
    onSubmit: async (values) => {
      const { id } = await save(values);
      if (navigation.isFocused()) navigation.popTo('LineSetup', { lineId: id });
    },
  });

  return (
    <FormScreen form={form} title={t(line ? 'admin.editLine' : 'admin.newLine')}>
      <TextField form={form} name="name" label={t('admin.lineName')} />
      <TextField form={form} name="number" label={t('admin.number')} keyboardType="number-pad" />
      <Loaded queries={[governoratesQuery]}>
        {(governorates) => (
          <SelectField
            form={form}
            name="governorateId"
            label={t('admin.governorate')}
            options={governorates.map(({ id, name }) => ({ value: id, title: name }))}
          />
        )}
      </Loaded>
      <ChoiceField
        form={form}
        name="direction"
        label={t('admin.direction')}
        options={DIRECTIONS.map((value) => ({ value, title: directionName(value) }))}
      />
      <ColorField form={form} />
    </FormScreen>
  );
};

export default EditLine;
