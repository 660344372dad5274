import { useIsOffline } from '../../state/connection';
import Button from '../Button';
import Dialog from '../Dialog';

/** A form of a field or two in a dialog. `label` and `kind` are its button's. */
const FormDialog = ({ form, label, kind, children, ...props }) => {
  const isOffline = useIsOffline();
  const { isSubmitting } = form.formState;

  return (
    <Dialog
      {...props}
      error={form.failure}
      action={
        <Button
          label={label}
          kind={kind}
          isBusy={isSubmitting}
          disabled={isOffline}
          onPress={form.submit}
        />
      }>
      {children}
    </Dialog>
  );
};

export default FormDialog;
