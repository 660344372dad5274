import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { signInSchema } from '../../../domain/schemas/auth';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { signInAtom } from '../../state/signIn/password';
import { rememberedAtom } from '../../state/signIn/remembered';
import { noticeAtom } from '../../state/signIn/signOut';

const asDialledInEgypt = (phone = '') => phone.replace(/^\+20/, '0');

/** The password form, with the phone number filled in for as long as the app knows whose it is. */
export const useSignInForm = () => {
  const notice = useAtomValue(noticeAtom);
  const remembered = useAtomValue(rememberedAtom);
  const signIn = useSetAtom(signInAtom);
  const phone = asDialledInEgypt(notice?.phone ?? remembered?.user.phone);
  const form = useSchemaForm({
    schema: signInSchema,
    defaultValues: { phone, password: '' },
    onSubmit: signIn,
  });

  const { reset } = form;
  useEffect(() => reset({ phone, password: '' }), [reset, phone]);

  return form;
};
