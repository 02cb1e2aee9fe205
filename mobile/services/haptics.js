import * as Haptics from 'expo-haptics';

// A phone with no vibration motor rejects these calls, and nothing depends on them.
const ignore = () => {};

export const haptics = {
  select: () => Haptics.selectionAsync().catch(ignore),
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignore),
};
