import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useLockStatus } from '../../contexts/AppLockContext';
import { useTheme } from '../../contexts/ThemeContext';

/** Matches the status bar to the surrounding theme while its screen has focus. */
export function ScreenStatusBar(): ReactElement | null {
  const { scheme } = useTheme();
  const isFocused = useIsFocused();
  // The last mounted StatusBar wins, and a hidden screen can mount after the lock's cover.
  const isUnlocked = useLockStatus() === 'unlocked';
  return isFocused && isUnlocked ? (
    <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
  ) : null;
}
