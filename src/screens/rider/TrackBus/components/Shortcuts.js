import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import Shortcut from './Shortcut';
import StopShortcut from './StopShortcut';
import { useFavouriteLines, useFavouriteStops } from '../../../../state/favourites';
import { useAllLines } from '../../../../state/lines';
import { useSubscriptions } from '../../../../state/subscriptions';
import { ownSubscriptions } from '../../../../state/tracking/choices';
import { space } from '../../../../styles/theme';

const Shortcuts = ({ choice }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const favouriteLines = useFavouriteLines();
  const favouriteStops = useFavouriteStops();
  const { data: allLines = [] } = useAllLines();

  const ownLines = ownSubscriptions(useSubscriptions().data).map(({ line }) => line);
  const isOwn = ({ id }) => ownLines.some((line) => line.id === id);
  const otherLines = allLines.filter((line) => favouriteLines.has(line.id) && !isOwn(line));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}>
      {[...ownLines, ...otherLines].map((line) => (
        <Shortcut
          key={line.id}
          line={line}
          label={line.name}
          isChosen={line.id === choice.lineId}
          onPress={() => navigation.replaceParams({ lineId: line.id })}
        />
      ))}
      {favouriteStops.items.map((stop) => (
        <StopShortcut
          key={stop.id}
          favourite={stop}
          isChosen={stop.id === choice.stopId}
          onPress={() => navigation.replaceParams({ lineId: stop.lineId, stopId: stop.id })}
        />
      ))}
      <Shortcut
        icon="magnify"
        label={t('tracking.allLines')}
        onPress={() => navigation.navigate('LinePicker')}
      />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: space.s, paddingHorizontal: space.l },
});

export default Shortcuts;
