import NativePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import Button from '../components/Button';
import Dialog from '../components/Dialog';

/** Open while it is mounted. `mode` is 'date' or 'time'; `value` and what is picked are Dates. */
const DateTimePicker = ({ mode, title, value, onPick, onDismiss }) => {
  const { t, i18n } = useTranslation();
  const [spunTo, setSpunTo] = useState(value);

  // Android's picker is a dialog of its own. iOS's is a wheel that needs one around it.
  if (Platform.OS === 'android') {
    return (
      <NativePicker
        mode={mode}
        value={value}
        is24Hour
        onValueChange={(event, picked) => onPick(picked)}
        onDismiss={onDismiss}
      />
    );
  }

  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      action={<Button label={t('common.done')} onPress={() => onPick(spunTo)} />}>
      <NativePicker
        mode={mode}
        value={spunTo}
        display="spinner"
        themeVariant="light"
        locale={i18n.language}
        onValueChange={(event, picked) => setSpunTo(picked)}
      />
    </Dialog>
  );
};

export default DateTimePicker;
