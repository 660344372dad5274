import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../../../components/Button';
import Field from '../../../../components/form/Field';
import { formatWeekday } from '../../../../i18n/format';
import common from '../../../../styles/common';

const SUNDAY_TO_SATURDAY = [0, 1, 2, 3, 4, 5, 6];

const WeekdaysField = ({ form }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'repeat.weekdays' });
  const isChosen = (day) => field.value.includes(day);

  const toggle = (day) =>
    field.onChange(
      isChosen(day) ? field.value.filter((other) => other !== day) : [...field.value, day]
    );

  return (
    <Field field={field} label={t('admin.weekdays')} error={fieldState.error}>
      <View style={common.wrap}>
        {SUNDAY_TO_SATURDAY.map((day) => (
          <Button
            key={day}
            role="checkbox"
            aria-checked={isChosen(day)}
            kind={isChosen(day) ? 'secondary' : 'text'}
            icon={isChosen(day) ? 'checkbox-marked' : 'checkbox-blank-outline'}
            label={formatWeekday(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </View>
    </Field>
  );
};

export default WeekdaysField;
