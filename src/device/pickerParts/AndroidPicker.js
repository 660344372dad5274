import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

// The library's component opens its dialog anew on each render, which undoes a half-made choice.
const AndroidPicker = ({ mode, value, onPick, onDismiss }) => {
  const { t } = useTranslation();

  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (event, picked) => onPick(picked),
      onDismiss,
    })
  );

  useEffect(() => {
    open();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
};

export default AndroidPicker;
