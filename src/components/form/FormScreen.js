import { useTranslation } from 'react-i18next';

import Screen from '../Screen';
import LeaveGuard from './LeaveGuard';
import Submit from './Submit';

const FormScreen = ({ form, title, submitLabel, children }) => {
  const { t } = useTranslation();

  return (
    <Screen title={title} footer={<Submit form={form} label={submitLabel ?? t('common.save')} />}>
      {children}
      <LeaveGuard form={form} />
    </Screen>
  );
};

export default FormScreen;
