import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Vibration } from 'react-native';

export default {
  accept: () => notificationAsync(NotificationFeedbackType.Success),
  // On Android the error haptic is as faint as the success one. A refusal needs a full buzz.
  refuse: () => Vibration.vibrate(),
};
