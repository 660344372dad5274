import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import ListCell from './ListCell';
import { useNextPage } from '../state/useNextPage';
import { usePullToRefresh } from '../state/usePullToRefresh';
import { colors, radius, space } from '../styles/theme';

const idOf = (item) => item.id;
// FlashList would otherwise hold its place and hide a row that is added on top.
const FOLLOW_NEW_ROWS = { disabled: true };

/**
 * Rows on one white panel, of which only the visible are drawn. It scrolls itself and pulls to
 * refresh. Given a `pagedQuery`, it reads the next page near its end.
 */
const LongList = ({ items, renderRow, header, empty, pagedQuery }) => {
  const pullToRefresh = usePullToRefresh();
  const readNextPage = useNextPage(pagedQuery);

  const renderItem = ({ item, index }) => (
    <View style={[styles.row, index === 0 && styles.first, item === items.at(-1) && styles.last]}>
      {renderRow(item, index)}
    </View>
  );

  return (
    <FlashList
      data={items}
      keyExtractor={idOf}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={empty}
      onEndReached={readNextPage}
      maintainVisibleContentPosition={FOLLOW_NEW_ROWS}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      {...pullToRefresh}
    />
  );
};

const styles = StyleSheet.create({
  content: { padding: space.l, paddingTop: space.s },
  header: { gap: space.m, marginBottom: space.m },
  row: {
    overflow: 'hidden',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 0,
    borderTopStartRadius: radius.panel,
    borderTopEndRadius: radius.panel,
  },
  last: { borderBottomStartRadius: radius.panel, borderBottomEndRadius: radius.panel },
});

export default LongList;
