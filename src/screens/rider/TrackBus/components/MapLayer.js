import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import MapButton from './MapButton';
import StaleLabels from './StaleLabels';
import OfflineLabel from '../../../../components/OfflineLabel';
import { useDevice } from '../../../../state/device';
import { busesOf, frameFor } from '../../../../state/tracking/mapContents';
import common from '../../../../styles/common';
import { space } from '../../../../styles/theme';
import { useFollowing } from '../useFollowing';

/** The map and what floats on it. */
const MapLayer = ({ ride, outlook, top, sheetHeight }) => {
  const { t } = useTranslation();
  const { LineMap } = useDevice().maps;
  const bottom = sheetHeight + useSafeAreaInsets().bottom;
  const { stop, stops, pickup, chooseStop } = ride;
  const buses = busesOf(outlook);
  const { isFollowing, follow, hold, chooseOnMap } = useFollowing(ride);

  return (
    <View style={StyleSheet.absoluteFill}>
      <LineMap
        stops={stops}
        ownStopId={pickup?.id}
        chosenStopId={stop.id}
        buses={buses}
        frame={frameFor(outlook, stop, stops)}
        isFollowing={isFollowing}
        padding={{ top, bottom }}
        onTouch={hold}
        onPressStop={chooseOnMap}
      />
      <View style={[styles.overlay, { top, bottom }]}>
        <OfflineLabel />
        <StaleLabels buses={buses} />
        <View style={[common.wrap, styles.buttons]}>
          {pickup && stop !== pickup && (
            <MapButton
              icon="bus-stop"
              label={t('tracking.myStop')}
              onPress={() => chooseStop(pickup.id)}
            />
          )}
          {!isFollowing && (
            <MapButton
              icon="image-filter-center-focus"
              label={t('tracking.recentre')}
              onPress={follow}
            />
          )}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: { position: 'absolute', start: 0, end: 0, pointerEvents: 'box-none' },
  // High enough to leave the map's own credit in sight.
  buttons: {
    position: 'absolute',
    start: space.l,
    end: space.l,
    bottom: space.xxl,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});

export default MapLayer;
