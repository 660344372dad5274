import { useSetAtom } from 'jotai';

import TextField from '../../../../components/form/TextField';
import { changeDraftAtom } from '../../../../state/drafts/drafts';

/** A TextField whose every change is also kept in the subscription's draft. */
const DraftField = ({ form, name, subscriptionId, ...props }) => {
  const changeDraft = useSetAtom(changeDraftAtom);
  const { isSubmitted } = form.formState;

  const change = (text) => {
    form.setValue(name, text, { shouldValidate: isSubmitted });
    changeDraft(subscriptionId, { [name]: text });
  };

  return <TextField form={form} name={name} onChangeText={change} {...props} />;
};

export default DraftField;
