// Vibration through expo-haptics.
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptics } from '../Services/Haptics';

export function createExpoHaptics(): Haptics {
  return {
    playVibration(kind) {
      if (kind === 'tick') void impactAsync(ImpactFeedbackStyle.Light);
      else void notificationAsync(NotificationFeedbackType.Success);
    },
  };
}
