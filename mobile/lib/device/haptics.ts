import * as Haptics from 'expo-haptics';

export const haptics = {
  tap: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
