import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AskFirstButton from './AskFirstButton';
import { GO_BACK_UNASKED } from '../../../components/form/LeaveGuard';
import { useWrite } from '../../../state/api';

/** Deletes the record that the screen shows, and leaves the screen. */
const DeleteButton = ({ path, ...props }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const write = useWrite();

  const deleteAndLeave = async () => {
    await write(`DELETE ${path}`);
    navigation.dispatch(GO_BACK_UNASKED);
  };

  return <AskFirstButton confirmLabel={t('common.delete')} onConfirm={deleteAndLeave} {...props} />;
};

export default DeleteButton;
