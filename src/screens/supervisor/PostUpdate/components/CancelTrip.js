import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { cancellationSchema } from '../../../../../domain/schemas/trips';
import ActionButton from '../../../../components/ActionButton';
import FormDialog from '../../../../components/form/FormDialog';
import TextField from '../../../../components/form/TextField';
import { useCloseScreen } from '../../../../components/form/useCloseScreen';
import { useSchemaForm } from '../../../../components/form/useSchemaForm';
import { useCancelTrip } from '../../../../state/onTrip/ending';
import { useToast } from '../../../../state/toast';

/** A message that was already typed for riders is offered as the reason. */
const CancelTrip = ({ trip, getMessage }) => {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const cancelTrip = useCancelTrip();
  const toast = useToast();
  const [isAsking, setIsAsking] = useState(false);

  const form = useSchemaForm({
    schema: cancellationSchema,
    defaultValues: { reason: '' },
    onSubmit: async ({ reason }) => {
      await cancelTrip(trip.id, reason);
      toast(t('trips.cancelled'));
      closeScreen();
    },
  });

  const ask = () => {
    if (!form.getValues('reason')) form.setValue('reason', getMessage());
    setIsAsking(true);
  };

  return (
    <>
      <ActionButton kind="danger" icon="cancel" label={t('trips.cancel')} onPress={ask} />
      {isAsking && (
        <FormDialog
          form={form}
          title={t('trips.cancelTitle', { time: trip.departAt })}
          label={t('trips.cancel')}
          kind="danger"
          dismissLabel={t('trips.keepTrip')}
          onDismiss={() => setIsAsking(false)}>
          <TextField
            form={form}
            name="reason"
            label={t('trips.cancelReason')}
            hint={t('trips.cancelHint')}
            multiline
          />
        </FormDialog>
      )}
    </>
  );
};

export default CancelTrip;
