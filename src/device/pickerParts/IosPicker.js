import NativePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Dialog from '../../components/Dialog';

const IosPicker = ({ mode, title, value, onPick, onDismiss }) => {
  const { t, i18n } = useTranslation();
  const [spunTo, setSpunTo] = useState(value);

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

export default IosPicker;
