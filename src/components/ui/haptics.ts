import * as Haptics from 'expo-haptics';

const HAPTIC_PLAYERS = {
    selection: () => Haptics.selectionAsync(),
    drag: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
    snap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(kind: keyof typeof HAPTIC_PLAYERS): void {
    // A device without a vibration motor rejects; the action that the haptic accompanies has still succeeded.
    HAPTIC_PLAYERS[kind]().catch(() => undefined);
}
