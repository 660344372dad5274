import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../../components/Button';
import { useIsOffline } from '../../../../state/connection';
import { isOpen } from '../../../../state/subscriptionRules';
import { useSubscriptions } from '../../../../state/subscriptions';
import common from '../../../../styles/common';
import TrackBusButton from '../../components/TrackBusButton';

const LineActions = ({ lineId, takesSubscriptions }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { data: subscriptions = [] } = useSubscriptions();
  const isSubscribed = subscriptions.some((each) => each.lineId === lineId && isOpen(each));

  return (
    <View style={common.wrap}>
      {isSubscribed ? (
        <Button
          label={t('rider.mySubscription')}
          onPress={() => navigation.navigate('Subscriptions')}
          style={styles.button}
        />
      ) : (
        <Button
          label={t('rider.subscribe')}
          disabled={isOffline || !takesSubscriptions}
          onPress={() => navigation.navigate('Subscribe', { lineId })}
          style={styles.button}
        />
      )}
      <TrackBusButton lineId={lineId} style={styles.button} />
    </View>
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});

export default LineActions;
