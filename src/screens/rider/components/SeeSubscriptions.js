import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import StateMessage from '../../../components/StateMessage';

/** A StateMessage for a screen whose subscription has moved on, with the way to its status. */
const SeeSubscriptions = (props) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <StateMessage {...props}>
      <Button
        label={t('rider.mySubscriptions')}
        onPress={() => navigation.popTo('Subscriptions')}
      />
    </StateMessage>
  );
};

export default SeeSubscriptions;
