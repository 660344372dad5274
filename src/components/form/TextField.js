import { useRef } from 'react';
import { useController } from 'react-hook-form';

import Field from './Field';
import InputBox from '../InputBox';

const TextField = ({ form, name, label, hint, ...props }) => {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, onBlur } = field;
  const input = useRef(null);

  return (
    <Field
      field={field}
      label={label}
      hint={hint}
      error={fieldState.error}
      onFocus={() => input.current.focus()}>
      <InputBox
        ref={input}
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
