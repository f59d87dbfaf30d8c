import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTheme } from '../../contexts/ThemeContext';

/** Matches the status bar to the surrounding theme while its screen has focus. */
export function ScreenStatusBar(): ReactElement | null {
  const { scheme } = useTheme();
  const isFocused = useIsFocused();
  return isFocused ? <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} /> : null;
}
