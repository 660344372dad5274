import { useTranslation } from 'react-i18next';

import { dateAt, timeAt } from '../../../../domain/time';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import { formatDate } from '../../../i18n/format';
import { useUser } from '../../../state/user';

const PhoneRow = ({ phone, onRemove }) => {
  const { t } = useTranslation();
  const { utcOffsetMinutes } = useUser().organization;
  const { deviceName: name, lastUsedAt, isThisPhone } = phone;

  return (
    <Row
      icon={isThisPhone ? 'cellphone-check' : 'cellphone'}
      title={isThisPhone ? t('settings.thisPhone', { name }) : name}
      description={t('settings.lastUsed', {
        date: formatDate(dateAt(lastUsedAt, utcOffsetMinutes)),
        time: timeAt(lastUsedAt, utcOffsetMinutes),
      })}
      end={
        <IconButton
          icon="trash-can-outline"
          label={t('settings.removeNamed', { name })}
          onPress={() => onRemove(phone)}
        />
      }
    />
  );
};

export default PhoneRow;
