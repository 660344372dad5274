import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

// Android reads this as pauses and buzzes. iOS reads only pauses, and gives one buzz of a second.
const REFUSAL = [0, 300, 150, 300];

export default {
  // iOS silences haptics while the camera is on.
  accept: () =>
    Platform.OS === 'ios'
      ? Vibration.vibrate()
      : notificationAsync(NotificationFeedbackType.Success),
  // Android's error haptic is as faint as its success one.
  refuse: () => Vibration.vibrate(REFUSAL),
};
