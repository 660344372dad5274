import { useTranslation } from 'react-i18next';

import { fingerprintSchema } from '../../../../domain/schemas/account';
import Note from '../../../components/Note';
import FormDialog from '../../../components/form/FormDialog';
import PasswordField from '../../../components/form/PasswordField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useSensor } from '../../../state/signIn/sensor';
import { useTurnOnFingerprint } from '../../../state/signIn/useTurnOnFingerprint';

const schema = fingerprintSchema.pick({ password: true });

const TurnOnDialog = ({ onDismiss }) => {
  const { t } = useTranslation();
  const { kind, icon } = useSensor();
  const { turnOn, whyNot } = useTurnOnFingerprint();
  const form = useSchemaForm({
    schema,
    defaultValues: { password: '' },
    onSubmit: async ({ password }) => {
      if (await turnOn(password)) onDismiss();
    },
  });
  // Above a small phone's keyboard there is room for one note.
  const hasFailed = Boolean(form.failure || whyNot);

  return (
    <FormDialog
      form={form}
      title={t('auth.turnOnPrompt', { context: kind })}
      label={t('auth.turnOn')}
      onDismiss={onDismiss}>
      {!hasFailed && <Note icon={icon} text={t('auth.anyFinger', { context: kind })} />}
      <PasswordField form={form} autoFocus onSubmitEditing={form.submit} />
      {whyNot && <Note tone="warning" text={whyNot} />}
    </FormDialog>
  );
};

export default TurnOnDialog;
