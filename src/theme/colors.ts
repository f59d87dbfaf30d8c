export type ColorScheme = 'light' | 'dark';

export const lightColors = {
  background: '#F4F5F2',
  surface: '#FFFFFF',
  text: '#232A27',
  textSecondary: '#5C6661',
  /** Dividers and card edges. Too faint to mark a control: use `outline` for that. */
  border: '#DDE1DC',
  /** The edge of inputs and checkboxes, at 3:1 against background and surface. */
  outline: '#7F8983',
  primary: '#4A6750',
  onPrimary: '#FFFFFF',
  primaryTint: '#E6EDE4',
  /** Candle gold, for tonight and the thirteenth wish. */
  accent: '#7D5A14',
  accentTint: '#F5ECD6',
  error: '#A63D32',
  errorTint: '#F9E9E5',
};

export type Colors = typeof lightColors;
export type ColorToken = keyof Colors;

export const darkColors: Colors = {
  background: '#0C1416',
  surface: '#172124',
  text: '#EEF1EC',
  textSecondary: '#A5B1AC',
  border: '#2A373A',
  outline: '#6B7A78',
  primary: '#A9C4A6',
  onPrimary: '#10201A',
  primaryTint: '#22322D',
  accent: '#E3C27D',
  accentTint: '#33301F',
  error: '#F0998C',
  errorTint: '#37231F',
};

/** Colours of depicted objects and overlays, which are the same in both themes. */
export const fixedColors = {
  transparent: 'transparent',
  backdrop: 'rgba(4, 9, 11, 0.6)',
  scrim: 'rgba(6, 11, 15, 0.72)',
  scrimClear: 'rgba(6, 11, 15, 0)',
  /** Candle gold for shapes, at 3:1 against the backgrounds of both themes. */
  gold: '#B4842A',
  moonLit: '#F3EBD3',
  moonUnlit: '#3A4650',
  paper: '#F3EAD6',
  paperShade: '#E2D3B2',
  paperFold: '#C9B78F',
  paperFibre: '#FFFBF0',
  ink: '#3A3226',
  wax: '#93372F',
  waxShade: '#6F2722',
  waxHighlight: '#CF7C6B',
  flameCore: '#FFF2C2',
  flame: '#F9B24B',
  ember: '#E2581F',
  char: '#24150D',
};

export function getColors(scheme: ColorScheme): Colors {
  return scheme === 'dark' ? darkColors : lightColors;
}
