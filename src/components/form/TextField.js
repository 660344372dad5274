import { useController } from 'react-hook-form';

import Field from './Field';
import InputBox from '../InputBox';

const TextField = ({ form, name, label, hint, ...props }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;

  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <InputBox
        ref={ref}
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={fieldState.invalid}
        {...props}
      />
    </Field>
  );
};

export default TextField;
