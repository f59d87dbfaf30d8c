import { Appearance as NativeAppearance } from 'react-native';
import type { Settings } from '../types/settings';

export interface Appearance {
  /** Applies `theme` to system views such as the share sheet and the photo picker. */
  setTheme(theme: Settings['theme']): void;
}

export function createDeviceAppearance(): Appearance {
  return {
    setTheme: (theme) =>
      NativeAppearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
  };
}
