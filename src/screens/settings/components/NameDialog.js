import { useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';

import { accountChangeSchema } from '../../../../domain/schemas/account';
import FormDialog from '../../../components/form/FormDialog';
import NameField from '../../../components/form/NameField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { changeAccountAtom } from '../../../state/account';

const NameDialog = ({ name, onDismiss }) => {
  const { t } = useTranslation();
  const changeAccount = useSetAtom(changeAccountAtom);
  const form = useSchemaForm({
    schema: accountChangeSchema,
    defaultValues: { name },
    onSubmit: async (change) => {
      await changeAccount(change);
      onDismiss();
    },
  });

  return (
    <FormDialog
      form={form}
      title={t('settings.editName')}
      label={t('common.save')}
      onDismiss={onDismiss}>
      <NameField form={form} autoFocus onSubmitEditing={form.submit} />
    </FormDialog>
  );
};

export default NameDialog;
