import * as Haptics from 'expo-haptics';

const PATTERNS = {
  choice: () => Haptics.selectionAsync(),
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  done: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  failed: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Haptic feedback. It never holds up or fails the action that it goes with, as some devices have none. */
export function vibrate(occasion: keyof typeof PATTERNS): void {
  PATTERNS[occasion]().catch(() => undefined);
}
