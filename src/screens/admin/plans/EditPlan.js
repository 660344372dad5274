import { useTranslation } from 'react-i18next';

import { PLAN_KINDS, planSchema } from '../../../../domain/schemas/admin';
import Note from '../../../components/Note';
import ChoiceField from '../../../components/form/ChoiceField';
import FormScreen from '../../../components/form/FormScreen';
import TextField from '../../../components/form/TextField';
import { useCloseScreen } from '../../../components/form/useCloseScreen';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import DeleteButton from '../components/DeleteButton';
import { useSaveRecord } from '../useSaveRecord';

const NEW_PLAN = { kind: 'monthly', price: '', currency: 'EGP', durationDays: '' };

const toFormValues = ({ kind, price, currency, durationDays }) => ({
  kind,
  price: String(price),
  currency,
  durationDays: String(durationDays),
});

const EditPlan = ({ route }) => {
  const { lineId, plan } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const addAt = `/admin/lines/${lineId}/plans`;
  const save = useSaveRecord({ record: plan, addAt, editAt: '/admin/plans' });
  const form = useSchemaForm({
    schema: planSchema,
    defaultValues: toFormValues(plan ?? NEW_PLAN),
    onSubmit: async (values) => {
      await save(values);
      closeScreen();
    },
  });

  return (
    <FormScreen form={form} title={t(plan ? 'admin.editPlan' : 'admin.newPlan')}>
      {plan && <Note text={t('admin.planChangeHint')} />}
      <ChoiceField
        form={form}
        name="kind"
        label={t('admin.planKind')}
        options={PLAN_KINDS.map((value) => ({ value, title: t(`common.planKinds.${value}`) }))}
      />
      <TextField
        form={form}
        name="durationDays"
        label={t('admin.duration')}
        hint={t('admin.durationHint')}
        keyboardType="number-pad"
      />
      <TextField form={form} name="price" label={t('admin.price')} keyboardType="decimal-pad" />
      <TextField
        form={form}
        name="currency"
        label={t('admin.currency')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {plan && (
        <DeleteButton
          path={`/admin/plans/${plan.id}`}
          label={t('admin.deletePlan')}
          title={t('admin.deletePlanTitle')}
          body={t('admin.cannotBeUndone')}
        />
      )}
    </FormScreen>
  );
};

export default EditPlan;
