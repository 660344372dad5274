import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, TouchableRipple } from 'react-native-paper';

import { LINE_COLORS } from '../../../../../domain/lineColors';
import Field from '../../../../components/form/Field';
import common from '../../../../styles/common';
import { colors, TOUCH_SIZE } from '../../../../styles/theme';

const ColorField = ({ form }) => {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'color' });

  return (
    <Field field={field} label={t('admin.color')}>
      <View role="radiogroup" style={common.wrap}>
        {Object.entries(LINE_COLORS).map(([name, color]) => (
          <TouchableRipple
            key={name}
            borderless
            role="radio"
            aria-label={t(`admin.colors.${name}`)}
            aria-checked={color === field.value}
            onPress={() => field.onChange(color)}
            style={[styles.swatch, { backgroundColor: color }]}>
            <View>
              {color === field.value && <Icon source="check" size={24} color={colors.white} />}
            </View>
          </TouchableRipple>
        ))}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  swatch: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_SIZE / 2,
  },
});

export default ColorField;
