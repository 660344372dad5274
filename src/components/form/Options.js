import { View } from 'react-native';

import RadioRow from '../RadioRow';

/** Each option is `{ value, title }`, with a Row's `description` or `start` if it needs them. */
const Options = ({ label, options, chosen, onChoose }) => (
  <View role="radiogroup" aria-label={label}>
    {options.map(({ value, ...row }) => (
      <RadioRow key={value} {...row} isChosen={value === chosen} onPress={() => onChoose(value)} />
    ))}
  </View>
);

export default Options;
