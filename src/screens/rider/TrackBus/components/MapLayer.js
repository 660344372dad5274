import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import StaleLabels from './StaleLabels';
import Button from '../../../../components/Button';
import OfflineLabel from '../../../../components/OfflineLabel';
import { useDevice } from '../../../../state/device';
import { busesOf, frameFor } from '../../../../state/tracking/mapContents';
import { colors, floatingShadow, radius, space } from '../../../../styles/theme';

/** The map and what floats on it. It follows the bus until it is touched. */
const MapLayer = ({ ride, outlook, top, sheetHeight }) => {
  const { t } = useTranslation();
  const { LineMap } = useDevice().maps;
  const bottom = sheetHeight + useSafeAreaInsets().bottom;
  const { stop, stops, pickup, chooseStop } = ride;
  const buses = busesOf(outlook);

  // A stop that is chosen anywhere but on the map may be out of sight, so the map follows again.
  const [touchedAtStopId, setTouchedAtStopId] = useState(null);
  if (touchedAtStopId && touchedAtStopId !== stop.id) setTouchedAtStopId(null);
  const chooseOnMap = useCallback(
    (stopId) => {
      chooseStop(stopId);
      setTouchedAtStopId(stopId);
    },
    [chooseStop]
  );

  return (
    <View style={StyleSheet.absoluteFill}>
      <LineMap
        stops={stops}
        ownStopId={pickup?.id}
        chosenStopId={stop.id}
        buses={buses}
        frame={frameFor(outlook, stop, stops)}
        isFollowing={!touchedAtStopId}
        padding={{ top, bottom }}
        onTouch={() => setTouchedAtStopId(stop.id)}
        onPressStop={chooseOnMap}
      />
      <View style={[styles.overlay, { top, bottom }]}>
        <OfflineLabel />
        <StaleLabels buses={buses} />
        {touchedAtStopId && (
          <View style={styles.recentre}>
            <Button
              kind="text"
              icon="image-filter-center-focus"
              label={t('tracking.recentre')}
              onPress={() => setTouchedAtStopId(null)}
            />
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: { position: 'absolute', start: 0, end: 0, pointerEvents: 'box-none' },
  // High enough to leave the map's own credit in sight.
  recentre: {
    ...floatingShadow,
    position: 'absolute',
    end: space.l,
    bottom: space.xxl,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
});

export default MapLayer;
