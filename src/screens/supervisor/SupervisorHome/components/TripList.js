import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import LeadTrip from './LeadTrip';
import Shortcuts from './Shortcuts';
import TripListRow from './TripListRow';
import { MINUTE } from '../../../../../domain/time';
import ListCell from '../../../../components/ListCell';
import NoMatches from '../../../../components/NoMatches';
import SearchBox from '../../../../components/SearchBox';
import { useNow } from '../../../../state/clock';
import { useOwnTripId } from '../../../../state/onTrip/ownSharing';
import { usePullToRefresh } from '../../../../state/usePullToRefresh';
import { useUser } from '../../../../state/user';
import { space } from '../../../../styles/theme';
import { chooseLead, toRows } from '../arrangeTrips';

const SEARCHABLE_FROM_LINES = 4;
// FlashList would otherwise hold its place and push a trip that has just started out of sight.
const FOLLOW_THE_TOP = { disabled: true };

/** `children`, the trip that matters now and the shortcuts, above however many other trips. */
const TripList = ({ trips, children }) => {
  const { t } = useTranslation();
  const pullToRefresh = usePullToRefresh();
  const now = useNow(MINUTE);
  const ownTripId = useOwnTripId();
  const [query, setQuery] = useState('');

  const { lead, others } = chooseLead(trips, { ownTripId, userId: useUser().id, now });
  const hasManyLines = new Set(trips.map(({ lineId }) => lineId)).size >= SEARCHABLE_FROM_LINES;
  const isSearching = query !== '';

  const header = (
    <View style={styles.header}>
      {children}
      {lead && <LeadTrip key={lead.id} trip={lead} />}
      <Shortcuts offersUpdate={!lead} />
      {(hasManyLines || isSearching) && (
        <SearchBox label={t('trips.findLine')} value={query} onChangeText={setQuery} />
      )}
    </View>
  );

  // A trip that is started far down the list moves to its top.
  const list = useRef(null);
  useEffect(() => {
    if (ownTripId) list.current.scrollToTop();
  }, [ownTripId]);

  return (
    <FlashList
      ref={list}
      data={toRows(others, { query, now })}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => <TripListRow row={item} />}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header}
      ListEmptyComponent={isSearching ? <NoMatches /> : null}
      maintainVisibleContentPosition={FOLLOW_THE_TOP}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      {...pullToRefresh}
    />
  );
};

const styles = StyleSheet.create({
  content: { padding: space.l, paddingTop: space.s },
  header: { gap: space.l },
});

export default TripList;
