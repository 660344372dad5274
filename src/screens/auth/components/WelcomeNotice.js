import { useTranslation } from 'react-i18next';

import Note from '../../../components/Note';
import { useSensor } from '../../../state/signIn/sensor';

const WelcomeNotice = ({ reason }) => {
  const { t } = useTranslation();
  const { kind } = useSensor();
  const text = t(`auth.notices.${reason}`, { context: kind });

  if (reason === 'passwordReset')
    return <Note tone="good" icon="check-circle-outline" text={text} />;
  return <Note tone="warning" text={text} />;
};

export default WelcomeNotice;
