import { StyleSheet, View } from 'react-native';

import EndButton from './EndButton';
import OverdueTag from './OverdueTag';
import SharingNote from './SharingNote';
import StartButton from './StartButton';
import TripHeading from './TripHeading';
import Button from '../../../../components/Button';
import Panel from '../../../../components/Panel';
import common from '../../../../styles/common';
import { colors, space, TOUCH_SIZE } from '../../../../styles/theme';
import { useTripLinks } from '../useTripLinks';

/** The running trip, or else the next one to start. */
const LeadTrip = ({ trip }) => {
  const links = useTripLinks(trip);
  const isRunning = trip.status === 'running';

  return (
    <Panel holdsRows>
      <View style={styles.head}>
        <TripHeading trip={trip} isOnTeal />
      </View>
      <View style={styles.body}>
        {isRunning ? (
          <>
            <SharingNote trip={trip} />
            <Button {...links.scan} style={styles.main} />
          </>
        ) : (
          <>
            <OverdueTag trip={trip} />
            <StartButton trip={trip} style={styles.main} />
          </>
        )}
        <View style={common.wrap}>
          <Button kind="secondary" {...links.roster} style={styles.link} />
          <Button kind="secondary" {...links.postUpdate} style={styles.link} />
        </View>
        {isRunning && <EndButton trip={trip} />}
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  head: { padding: space.l, backgroundColor: colors.teal },
  body: { gap: space.s, padding: space.m },
  main: { minHeight: TOUCH_SIZE + space.s },
  link: { flexGrow: 1 },
});

export default LeadTrip;
