import { useTranslation } from 'react-i18next';

import TextField from './TextField';

const NameField = (props) => {
  const { t } = useTranslation();

  return (
    <TextField
      name="name"
      label={t('auth.fullName')}
      hint={t('auth.fullNameHint')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
};

export default NameField;
