import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

// On Android, impactAsync and selectionAsync drive the vibrator and ignore the system's touch feedback setting.
const touchFeedback = Platform.select({
  android: {
    tap: () => void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
    hold: () => void performAndroidHapticsAsync(AndroidHaptics.Long_Press),
    select: () => void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
  },
  default: {
    tap: () => void impactAsync(ImpactFeedbackStyle.Light),
    hold: () => void impactAsync(ImpactFeedbackStyle.Heavy),
    select: () => void selectionAsync(),
  },
});

export const haptics = {
  ...touchFeedback,
  success: () => void notificationAsync(NotificationFeedbackType.Success),
  error: () => void notificationAsync(NotificationFeedbackType.Error),
};
