import { useTranslation } from 'react-i18next';

import AskFirstButton from '../../../components/AskFirstButton';
import { useCloseScreen } from '../../../components/form/useCloseScreen';
import { useWrite } from '../../../state/api';

/** Deletes the record that the screen shows, and leaves the screen. */
const DeleteButton = ({ path, ...props }) => {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const write = useWrite();

  const deleteAndLeave = async () => {
    await write(`DELETE ${path}`);
    closeScreen();
  };

  return <AskFirstButton confirmLabel={t('common.delete')} onConfirm={deleteAndLeave} {...props} />;
};

export default DeleteButton;
