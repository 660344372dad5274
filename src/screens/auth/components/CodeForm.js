import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import RequestAgain from './RequestAgain';
import { resetVerifySchema } from '../../../../domain/schemas/auth';
import Note from '../../../components/Note';
import Screen from '../../../components/Screen';
import StateMessage from '../../../components/StateMessage';
import Submit from '../../../components/form/Submit';
import TextField from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { formatPhone } from '../../../i18n/format';
import { codeStatusAtom } from '../../../state/signIn/resetCode';

const CodeForm = ({ phone, onSubmit, onRequest }) => {
  const { t } = useTranslation();
  const { triesLeft } = useAtomValue(codeStatusAtom);
  const form = useSchemaForm({
    schema: resetVerifySchema,
    defaultValues: { phone, code: '' },
    onSubmit,
  });

  if (triesLeft === 0) {
    return (
      <Screen title={t('auth.enterCode')}>
        <StateMessage icon="timer-sand" title={t('auth.codeVoid')} body={t('auth.codeVoidHint')}>
          <RequestAgain onRequest={onRequest} />
        </StateMessage>
      </Screen>
    );
  }

  return (
    <Screen title={t('auth.enterCode')} footer={<Submit form={form} label={t('auth.continue')} />}>
      <Note
        tone="good"
        icon="whatsapp"
        title={t('auth.codeSent')}
        text={t('auth.codeSentHint', { phone: formatPhone(phone) })}
      />
      <TextField
        form={form}
        name="code"
        label={t('auth.code')}
        hint={t('auth.triesLeft', { count: triesLeft })}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        autoFocus
        leftToRight
        onSubmitEditing={form.submit}
      />
      <RequestAgain onRequest={onRequest} />
    </Screen>
  );
};

export default CodeForm;
