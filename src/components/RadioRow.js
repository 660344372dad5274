import { Icon } from 'react-native-paper';

import Row from './Row';
import { colors } from '../styles/theme';

const RadioRow = ({ isChosen, ...props }) => (
  <Row
    role="radio"
    aria-checked={isChosen}
    end={
      <Icon
        source={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
        size={24}
        color={isChosen ? colors.teal : colors.outline}
      />
    }
    {...props}
  />
);

export default RadioRow;
