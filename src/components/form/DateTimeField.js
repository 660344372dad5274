import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import Field from './Field';
import PickerBox from './PickerBox';
import { formatDate } from '../../i18n/format';
import { useDevice } from '../../state/device';

const MODES = {
  date: { icon: 'calendar', pattern: 'yyyy-MM-dd', toDate: parseISO, toText: formatDate },
  time: {
    icon: 'clock-outline',
    pattern: 'HH:mm',
    toDate: (time) => parseISO(`2000-01-01T${time}`),
    toText: (time) => time,
  },
};

/** Its value is `YYYY-MM-DD` for the mode 'date', and `HH:mm` for 'time'. */
const DateTimeField = ({ form, name, mode, label, hint }) => {
  const { DateTimePicker } = useDevice();
  const { field, fieldState } = useController({ control: form.control, name });
  const [openedAt, setOpenedAt] = useState(null);
  const { icon, pattern, toDate, toText } = MODES[mode];

  const pick = (picked) => {
    setOpenedAt(null);
    field.onChange(format(picked, pattern));
  };

  return (
    <Field field={field} label={label} hint={hint} error={fieldState.error}>
      <PickerBox
        label={label}
        text={field.value ? toText(field.value) : undefined}
        icon={icon}
        hasError={fieldState.invalid}
        onPress={() => setOpenedAt(field.value ? toDate(field.value) : new Date())}
      />
      {openedAt && (
        <DateTimePicker
          mode={mode}
          title={label}
          value={openedAt}
          onPick={pick}
          onDismiss={() => setOpenedAt(null)}
        />
      )}
    </Field>
  );
};

export default DateTimeField;
