import { useColorScheme } from 'react-native';
import type { ColorScheme } from '../theme';
import { useSetting } from './useSettings';

/** The scheme chosen in Settings, which follows the system by default. */
export function useColorSchemeSetting(): ColorScheme {
  const theme = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return theme === 'system' ? systemScheme : theme;
}
