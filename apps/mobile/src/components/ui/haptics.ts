import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export const haptics = {
  tap: () => void impactAsync(ImpactFeedbackStyle.Light),
  hold: () => void impactAsync(ImpactFeedbackStyle.Heavy),
  select: () => void selectionAsync(),
  success: () => void notificationAsync(NotificationFeedbackType.Success),
  error: () => void notificationAsync(NotificationFeedbackType.Error),
};
