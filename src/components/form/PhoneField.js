import { useTranslation } from 'react-i18next';

import TextField from './TextField';

const PhoneField = (props) => {
  const { t } = useTranslation();

  return (
    <TextField
      name="phone"
      label={t('common.phone')}
      keyboardType="phone-pad"
      autoComplete="tel"
      leftToRight
      {...props}
    />
  );
};

export default PhoneField;
