import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import RiderList from './components/RiderList';
import Screen from '../../../components/Screen';
import SearchBox from '../../../components/SearchBox';
import { space } from '../../../styles/theme';
import LoadedRoster from '../components/LoadedRoster';

const Roster = ({ route }) => {
  const { t } = useTranslation();
  const { tripId, startsInSearch = false } = route.params;
  const [query, setQuery] = useState('');

  return (
    <Screen title={t('scanning.roster')} scrolls={false}>
      <View style={styles.search}>
        <SearchBox
          label={t('scanning.searchByName')}
          value={query}
          onChangeText={setQuery}
          autoFocus={startsInSearch}
        />
      </View>
      <LoadedRoster tripId={tripId}>
        {(trip, roster) => <RiderList trip={trip} roster={roster} query={query} />}
      </LoadedRoster>
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.l, paddingVertical: space.xs },
});

export default Roster;
