import { View } from 'react-native';

const FakeDateTimePicker = ({ onPick }) => <View testID="date-time-picker" onPick={onPick} />;

export default FakeDateTimePicker;
