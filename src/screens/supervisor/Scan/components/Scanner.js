import { StyleSheet, View } from 'react-native';

import CameraOrReason from './CameraOrReason';
import ScanResult from './ScanResult';
import { colors, radius, space } from '../../../../styles/theme';
import BoardedCount from '../../components/BoardedCount';
import { useScanner } from '../useScanner';

const Scanner = ({ trip, roster }) => {
  const { verdict, takeCode } = useScanner(trip);

  return (
    <View style={styles.scanner}>
      <ScanResult verdict={verdict} utcOffsetMinutes={trip.utcOffsetMinutes} />
      <View style={styles.camera}>
        <CameraOrReason onCode={takeCode} />
      </View>
      <BoardedCount trip={trip} roster={roster} />
    </View>
  );
};

const styles = StyleSheet.create({
  scanner: { flexGrow: 1, gap: space.s },
  camera: {
    flexGrow: 1,
    minHeight: 180,
    overflow: 'hidden',
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
});

export default Scanner;
