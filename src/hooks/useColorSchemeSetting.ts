import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '../contexts/AppContext';
import type { ColorScheme } from '../theme';
import { useSetting } from './useSettings';

/** The scheme chosen in Settings, which follows the system by default. System views get it too. */
export function useColorSchemeSetting(): ColorScheme {
  const { appearance } = useServices();
  const theme = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => appearance.setTheme(theme), [appearance, theme]);
  return theme === 'system' ? systemScheme : theme;
}
