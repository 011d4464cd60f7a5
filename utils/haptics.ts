import * as Haptics from 'expo-haptics';

// A device without a haptic engine rejects, which changes nothing for the partner.
const ignoreFailure = () => undefined;

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreFailure);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreFailure);
}
