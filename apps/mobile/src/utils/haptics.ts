import * as Haptics from 'expo-haptics';

/** Feedback never holds up or fails the action that it goes with. */
function play(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const haptics = {
  selection: (): void => play(Haptics.selectionAsync()),
  light: (): void => play(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  medium: (): void => play(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  success: (): void => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  error: (): void => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
