import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import ComingBuses from './ComingBuses';
import TapArea from './TapArea';
import IconButton from '../../../../components/IconButton';
import RetryButton from '../../../../components/RetryButton';
import { useFavouriteStops } from '../../../../state/favourites';
import common from '../../../../styles/common';
import { colors, radius, space } from '../../../../styles/theme';
import BusOutlook from '../../components/BusOutlook';
import FavouriteButton from '../../components/FavouriteButton';

/** The sheet's amber head, over the stop's coming buses. With `onToggle` it opens the sheet. */
const StopSummary = ({ ride, outlook, isOpen, onToggle }) => {
  const { t } = useTranslation();
  const favourites = useFavouriteStops();
  const { stop, pickup, dropOff, chooseStop } = ride;

  const toggleFavourite = () => {
    // It may be on show only because it is a favourite.
    chooseStop(stop.id);
    favourites.toggle({ id: stop.id, lineId: stop.lineId });
  };

  return (
    <>
      <View style={styles.head}>
        {onToggle && (
          <TapArea onTap={onToggle} style={styles.grip}>
            <View style={styles.handle} />
          </TapArea>
        )}
        <View style={styles.stop}>
          <TapArea onTap={onToggle} style={common.fill}>
            <Text variant="titleMedium" role="heading" numberOfLines={2}>
              {stop.name}
            </Text>
          </TapArea>
          <FavouriteButton
            name={stop.name}
            color={colors.text}
            isFavourite={favourites.has(stop.id)}
            onPress={toggleFavourite}
          />
          {onToggle && (
            <IconButton
              icon={isOpen ? 'chevron-down' : 'chevron-up'}
              label={isOpen ? t('tracking.hideRoute') : t('tracking.showRoute')}
              onPress={onToggle}
            />
          )}
        </View>
        <TapArea onTap={onToggle}>
          <BusOutlook outlook={outlook} isOwnStop={stop === pickup} dropOff={dropOff} />
        </TapArea>
      </View>
      <ComingBuses outlook={outlook} />
      {outlook.needsRetry && <RetryButton icon="refresh" style={styles.retry} />}
    </>
  );
};

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.l, paddingBottom: space.m, backgroundColor: colors.amber },
  grip: { paddingTop: space.s },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
  stop: { flexDirection: 'row', alignItems: 'center', marginEnd: -space.m },
  retry: { marginHorizontal: space.l, marginVertical: space.s },
});

export default StopSummary;
