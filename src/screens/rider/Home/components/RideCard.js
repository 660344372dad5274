import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import NextBus from './NextBus';
import Button from '../../../../components/Button';
import LineHeading from '../../../../components/LineHeading';
import Panel from '../../../../components/Panel';
import common from '../../../../styles/common';
import { colors, space } from '../../../../styles/theme';
import Journey from '../../components/Journey';
import NextStep from '../../components/NextStep';
import SubscriptionStatus from '../../components/SubscriptionStatus';
import TrackBusButton from '../../components/TrackBusButton';

/** An active subscription: its next bus, and the two things a rider opens at the stop. */
const RideCard = ({ subscription }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, line, lineId, pickupStopId } = subscription;

  return (
    <Panel holdsRows>
      <View style={styles.head}>
        <LineHeading line={line} isOnTeal />
        <Journey subscription={subscription} isOnTeal />
      </View>
      <View style={styles.body}>
        <NextBus lineId={lineId} stopId={pickupStopId} />
        <View style={common.wrap}>
          <Button
            icon="qrcode"
            label={t('rider.boardingPass')}
            onPress={() => navigation.navigate('BoardingPass', { subscriptionId: id })}
            style={styles.button}
          />
          <TrackBusButton lineId={lineId} style={styles.button} />
        </View>
        <SubscriptionStatus subscription={subscription} />
        <NextStep subscription={subscription} />
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  head: { gap: space.s, padding: space.l, backgroundColor: colors.teal },
  body: { gap: space.m, padding: space.m },
  button: { flexGrow: 1 },
});

export default RideCard;
