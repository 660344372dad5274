import { useQueryClient } from '@tanstack/react-query';
import { useSetAtom } from 'jotai';
import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../../components/ConfirmDialog';
import { removeFingerprintPhoneAtom } from '../../../state/signIn/fingerprintSetting';
import { useSensor } from '../../../state/signIn/sensor';

const RemovePhoneDialog = ({ phone, onDismiss }) => {
  const { t } = useTranslation();
  const { kind } = useSensor();
  const queryClient = useQueryClient();
  const removePhone = useSetAtom(removeFingerprintPhoneAtom);
  const words = phone.isThisPhone ? 'settings.turnOff' : 'settings.removePhone';

  const remove = async () => {
    await removePhone(phone.id);
    await queryClient.invalidateQueries({ queryKey: ['/account/fingerprints'] });
  };

  return (
    <ConfirmDialog
      title={t(`${words}.title`, { context: kind, name: phone.deviceName })}
      body={t(`${words}.body`)}
      label={t(`${words}.confirm`)}
      kind="danger"
      onConfirm={remove}
      onDismiss={onDismiss}
    />
  );
};

export default RemovePhoneDialog;
