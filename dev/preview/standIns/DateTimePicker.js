import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../src/components/Button';
import Dialog from '../../../src/components/Dialog';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_STYLE = { padding: 12, fontSize: 18 };

const DateTimePicker = ({ mode, title, value, onPick, onDismiss }) => {
  const { t } = useTranslation();
  const [text, setText] = useState(format(value, PATTERNS[mode]));
  const pick = () => onPick(parse(text, PATTERNS[mode], value));

  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      action={<Button label={t('common.done')} disabled={!text} onPress={pick} />}>
      <input
        type={mode}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={INPUT_STYLE}
      />
    </Dialog>
  );
};

export default DateTimePicker;
