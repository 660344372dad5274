import { Fragment } from 'react';

import BusMarker from './BusMarker';
import StopMarkers from './StopMarkers';
import { keyOfGroup } from './mapSettings';

const LineMarkers = ({ buses, stops, ownStopId, ...stopProps }) => (
  <Fragment key={`${keyOfGroup(stops)} ${ownStopId}`}>
    <StopMarkers stops={stops} ownStopId={ownStopId} {...stopProps} />
    <Fragment key={keyOfGroup(buses)}>
      {buses.map((bus) => (
        <BusMarker key={bus.id} {...bus} />
      ))}
    </Fragment>
  </Fragment>
);

export default LineMarkers;
