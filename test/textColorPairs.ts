import type { ColorToken } from '../src/theme';

const TEXT_TOKENS = ['text', 'textSecondary', 'primary', 'accent', 'error'] as const;
const BACKGROUND_TOKENS = [
  'background',
  'surface',
  'primaryTint',
  'accentTint',
  'errorTint',
] as const;

/** The text and background tokens that screens may combine. The theme's test checks their contrast. */
export const TEXT_COLOR_PAIRS: [ColorToken, ColorToken][] = [
  ...TEXT_TOKENS.flatMap((text) =>
    BACKGROUND_TOKENS.map((background): [ColorToken, ColorToken] => [text, background]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['onPrimary', 'accent'],
  ['text', 'border'],
];
