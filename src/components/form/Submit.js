import { useIsOffline } from '../../state/connection';
import Button from '../Button';
import ErrorNote from '../ErrorNote';

/** A form's button, under the reason that its last try failed. */
const Submit = ({ form, ...props }) => {
  const isOffline = useIsOffline();

  return (
    <>
      <ErrorNote error={form.failure} />
      <Button
        isBusy={form.formState.isSubmitting}
        disabled={isOffline}
        onPress={form.submit}
        {...props}
      />
    </>
  );
};

export default Submit;
