import { darkColors, fixedColors } from './colors';

/** A widget shows a night scene, so it looks the same in both themes. */
export const widgetColors = {
  skyTop: '#0A1C26',
  skyBottom: '#24574F',
  farRidge: '#1A423E',
  nearRidge: '#122E2E',
  forest: '#0B1C1E',
  track: '#45625F',
  text: darkColors.text,
  textSecondary: '#C9D6D0',
  accent: darkColors.accent,
  moonLit: fixedColors.moonLit,
  moonUnlit: '#25393F',
};
