import { StyleSheet, View } from 'react-native';

import EndButton from './EndButton';
import OverdueTag from './OverdueTag';
import SharingNote from './SharingNote';
import StartButton from './StartButton';
import TripHeading from './TripHeading';
import Button from '../../../../components/Button';
import IconButton from '../../../../components/IconButton';
import Panel from '../../../../components/Panel';
import common from '../../../../styles/common';
import { colors, space } from '../../../../styles/theme';
import { useTripLinks } from '../useTripLinks';

/** A running or coming trip in the list. */
const OpenTrip = ({ trip }) => {
  const links = useTripLinks(trip);
  const isRunning = trip.status === 'running';

  // The list reuses its rows. The key keeps one trip's open question from passing to another.
  return (
    <Panel style={styles.card}>
      <TripHeading trip={trip} />
      <View key={trip.id} style={common.stack}>
        {isRunning ? <SharingNote trip={trip} /> : <OverdueTag trip={trip} />}
        <View style={common.wrap}>
          {isRunning ? (
            <Button kind="secondary" {...links.scan} style={styles.main} />
          ) : (
            <StartButton kind="secondary" trip={trip} style={styles.main} />
          )}
          <IconButton {...links.roster} iconColor={colors.teal} />
          <IconButton {...links.postUpdate} iconColor={colors.teal} />
        </View>
        {isRunning && <EndButton trip={trip} />}
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.s, padding: space.m },
  main: { flexGrow: 1 },
});

export default OpenTrip;
