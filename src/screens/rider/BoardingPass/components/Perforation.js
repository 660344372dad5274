import { Circle, Line, Svg } from 'react-native-svg';

import { colors } from '../../../../styles/theme';

const NOTCH = 10;

/** The tear line of a paper ticket. */
const Perforation = ({ width, groundColor }) => (
  <Svg width={width} height={2 * NOTCH}>
    <Line
      x2={width}
      y1={NOTCH}
      y2={NOTCH}
      stroke={colors.divider}
      strokeWidth={2}
      strokeDasharray="6 6"
    />
    <Circle cy={NOTCH} r={NOTCH} fill={groundColor} />
    <Circle cx={width} cy={NOTCH} r={NOTCH} fill={groundColor} />
  </Svg>
);

export default Perforation;
