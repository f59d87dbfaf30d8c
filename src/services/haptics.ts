import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

export type HapticKind = 'tick' | 'light' | 'success' | 'heavy';

export interface Haptics {
  play(kind: HapticKind): void;
}

const PLAYERS: Record<HapticKind, () => Promise<void>> = {
  tick: () => selectionAsync(),
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  heavy: () => impactAsync(ImpactFeedbackStyle.Heavy),
};

export function createDeviceHaptics(): Haptics {
  return {
    // A device without a vibration motor rejects, which the user need not hear about.
    play: (kind) => void PLAYERS[kind]().catch(() => undefined),
  };
}
