import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { type Colors, type ColorScheme, getColors } from '../theme';

interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

const SchemeContext = createContext<ColorScheme>('light');

/** Nest it with `scheme="dark"` around content that lies on a night image. */
export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

export function useTheme(): Theme {
  const scheme = useContext(SchemeContext);
  return { scheme, colors: getColors(scheme) };
}
