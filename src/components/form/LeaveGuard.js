import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../ConfirmDialog';

/** For leaving a form whose typing no longer matters, such as that of a deleted record. */
export const GO_BACK_UNASKED = { ...CommonActions.goBack(), payload: { isUnasked: true } };

/** Asks before going back would lose what was typed. A form may leave freely while it submits. */
const LeaveGuard = ({ form }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(isDirty && !isSubmitting, ({ data: { action } }) => {
    if (action.payload?.isUnasked) navigation.dispatch(action);
    else setHeldAction(action);
  });

  if (!heldAction) return null;
  return (
    <ConfirmDialog
      title={t('common.discardTitle')}
      body={t('common.discardBody')}
      label={t('common.discard')}
      kind="danger"
      worksOffline
      onConfirm={() => navigation.dispatch(heldAction)}
      onDismiss={() => setHeldAction(null)}
    />
  );
};

export default LeaveGuard;
