import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';

import Field from './Field';
import Options from './Options';
import PickerBox from './PickerBox';
import { search } from '../../../domain/search';
import Dialog from '../Dialog';
import SearchBox from '../SearchBox';

const SEARCHABLE_FROM = 10;
// A dialog draws all of its rows at once, and hundreds would freeze a cheap phone.
const MOST_SHOWN = 60;

/** A choice of many `options`, made in a dialog. */
const SelectField = ({ form, name, label, hint, options }) => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const matches = search(options, query, ({ title }) => title);

  const close = () => {
    setIsOpen(false);
    setQuery('');
  };
  const choose = (value) => {
    field.onChange(value);
    close();
  };

  return (
    <Field field={field} label={label} hint={hint} error={fieldState.error}>
      <PickerBox
        label={label}
        text={options.find(({ value }) => value === field.value)?.title}
        icon="chevron-down"
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={label} onDismiss={close}>
          {options.length >= SEARCHABLE_FROM && (
            <SearchBox label={t('common.search')} value={query} onChangeText={setQuery} />
          )}
          <Options options={matches.slice(0, MOST_SHOWN)} chosen={field.value} onChoose={choose} />
          {matches.length === 0 && <Text variant="bodyLarge">{t('common.noMatches')}</Text>}
          {matches.length > MOST_SHOWN && (
            <Text variant="bodyLarge">{t('common.searchForRest')}</Text>
          )}
        </Dialog>
      )}
    </Field>
  );
};

export default SelectField;
