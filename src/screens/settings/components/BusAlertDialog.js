import { useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';

import { accountChangeSchema, BUS_ALERT_MINUTES } from '../../../../domain/schemas/account';
import ChoiceField from '../../../components/form/ChoiceField';
import FormDialog from '../../../components/form/FormDialog';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { changeAccountAtom } from '../../../state/account';

const BusAlertDialog = ({ busAlertMinutes, onDismiss }) => {
  const { t } = useTranslation();
  const changeAccount = useSetAtom(changeAccountAtom);
  const form = useSchemaForm({
    schema: accountChangeSchema,
    defaultValues: { busAlertMinutes },
    onSubmit: (change) => changeAccount(change).then(onDismiss),
  });
  const optionOf = (value) => ({ value, title: t(`alerts.busAlertChoices.${value}`) });

  return (
    <FormDialog
      form={form}
      title={t('alerts.busAlert')}
      label={t('common.save')}
      onDismiss={onDismiss}>
      <ChoiceField
        form={form}
        name="busAlertMinutes"
        label={t('alerts.alertMe')}
        hint={t('alerts.busAlertHint')}
        options={BUS_ALERT_MINUTES.map(optionOf)}
      />
    </FormDialog>
  );
};

export default BusAlertDialog;
