import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { HapticEffect, Haptics } from '../ports/haptics';

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createNativeHaptics(): Haptics {
  // A phone without a vibration motor rejects, which the participant need not hear about.
  return { play: (effect) => void EFFECT_PLAYERS[effect]().catch(() => {}) };
}
