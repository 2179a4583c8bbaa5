import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const HAPTIC_PLAYERS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(kind: keyof typeof HAPTIC_PLAYERS): void {
  // A device without a vibration motor rejects the call, which must not fail the action.
  HAPTIC_PLAYERS[kind]().catch(() => undefined);
}
