import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import TextField from './TextField';
import IconButton from '../IconButton';

const PasswordField = ({ isNew = false, ...props }) => {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);

  return (
    <TextField
      name="password"
      label={t('common.password')}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      end={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          label={t(isShown ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
};

export default PasswordField;
