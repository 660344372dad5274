import { useController } from 'react-hook-form';

import Field from './Field';
import Options from './Options';
import Panel from '../Panel';

/** A choice of a few `options`, all on show. */
const ChoiceField = ({ form, name, label, hint, options }) => {
  const { field, fieldState } = useController({ control: form.control, name });

  return (
    <Field field={field} label={label} hint={hint} error={fieldState.error}>
      <Panel holdsRows>
        <Options label={label} options={options} chosen={field.value} onChoose={field.onChange} />
      </Panel>
    </Field>
  );
};

export default ChoiceField;
