import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useFailure } from '../../state/useFailure';

/**
 * A form checked by the schema that the server uses. `form.submit()` passes clean values to
 * `onSubmit`. If that throws, the typing stays and `form.failure` holds the error.
 */
export const useSchemaForm = ({ schema, defaultValues, onSubmit }) => {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [failure, setFailure] = useFailure();
  const { isSubmitting } = form.formState;

  const send = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      setFailure(error);
      for (const [name, message] of Object.entries(error.details?.fields ?? {})) {
        form.setError(name, { message });
      }
    }
  });

  const submit = async () => {
    if (isSubmitting) return;
    setFailure(null);
    await send();
  };

  return { ...form, submit, failure };
};
