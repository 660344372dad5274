import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import MapLayer from './MapLayer';
import Sheet, { sheetStyles } from './Sheet';
import StopSummary from './StopSummary';
import Timeline from './Timeline';
import { useOutlook } from '../../../../state/tracking/useOutlook';
import { useHeight } from '../useHeight';
import { useRide } from '../useRide';
import { useShowsMap } from '../useShowsMap';

const LiveLine = ({ line, stops, stopId, pillBottom, headerBottom }) => {
  const ride = useRide({ line, stops, stopId });
  const outlook = useOutlook(line.id, ride.stop.id);
  const showsMap = useShowsMap();
  // Android's map loses track of markers that change while another screen covers it.
  const isUncovered = useIsFocused();
  // Until the rider says otherwise, the sheet is open only when the timetable is all there is.
  const [wantsOpen, setWantsOpen] = useState(null);
  const isOpen = wantsOpen ?? ['failed', 'offline'].includes(outlook.state);
  const [headHeight, measureHead] = useHeight();

  if (!showsMap) {
    return (
      <View style={sheetStyles.surface}>
        <StopSummary ride={ride} outlook={outlook} />
        <Timeline ride={ride} outlook={outlook} isOpen />
      </View>
    );
  }

  const toggle = () => setWantsOpen(!isOpen);
  return (
    <>
      {isUncovered && (
        <MapLayer ride={ride} outlook={outlook} top={headerBottom} sheetHeight={headHeight} />
      )}
      <Sheet
        top={pillBottom}
        isOpen={isOpen}
        onOpenChange={setWantsOpen}
        head={<StopSummary ride={ride} outlook={outlook} isOpen={isOpen} onToggle={toggle} />}
        headHeight={headHeight}
        onHeadLayout={measureHead}>
        <Timeline ride={ride} outlook={outlook} isOpen={isOpen} />
      </Sheet>
    </>
  );
};

export default LiveLine;
