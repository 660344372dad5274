import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import LinePill from './LinePill';
import LiveLine from './LiveLine';
import Shortcuts from './Shortcuts';
import Loaded from '../../../../components/Loaded';
import StateMessage from '../../../../components/StateMessage';
import { useLine, useStops } from '../../../../state/lines';
import { colors } from '../../../../styles/theme';
import { useHeight } from '../useHeight';

/** `choice` is the `lineId` to follow, with a `stopId` once the rider has picked one. */
const FollowedLine = ({ choice }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const lineQuery = useLine(choice.lineId);
  const stopsQuery = useStops(choice.lineId);
  const [pillBottom, measurePill] = useHeight();
  const [headerBottom, measureHeader] = useHeight();

  const noStops = (
    <StateMessage icon="bus-stop" title={t('tracking.noStops')} body={t('tracking.noStopsHint')} />
  );

  return (
    <View style={styles.page}>
      <View onLayout={measureHeader} style={styles.header}>
        <View onLayout={measurePill} style={{ paddingTop: insets.top }}>
          <LinePill line={lineQuery.data} />
        </View>
        <Shortcuts choice={choice} />
      </View>
      <Loaded queries={[lineQuery, stopsQuery]}>
        {(line, stops) =>
          stops.length === 0 ? (
            noStops
          ) : (
            <LiveLine
              line={line}
              stops={stops}
              stopId={choice.stopId}
              pillBottom={pillBottom}
              headerBottom={headerBottom}
            />
          )
        }
      </Loaded>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.ground },
  header: { zIndex: 1, pointerEvents: 'box-none' },
});

export default FollowedLine;
