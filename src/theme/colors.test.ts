import { TEXT_COLOR_PAIRS } from '../../test/textColorPairs';
import { darkColors, fixedColors, lightColors } from './colors';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hexColor.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  test.each(TEXT_COLOR_PAIRS)('%s on %s reaches 4.5:1', (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'surface'])('the outline on %s reaches 3:1', (background) => {
    expect(getContrast(colors.outline, colors[background])).toBeGreaterThanOrEqual(3);
  });

  test.each(['background', 'surface'])('gold shapes on %s reach 3:1', (background) => {
    expect(getContrast(fixedColors.gold, colors[background])).toBeGreaterThanOrEqual(3);
  });
});

test.each([
  ['ink', fixedColors.ink],
  ['the light text colour', lightColors.text],
])('%s on the darkest paper reaches 4.5:1', (_, color) => {
  expect(getContrast(color, fixedColors.paperShade)).toBeGreaterThanOrEqual(4.5);
});
