import { PDF_PAGE } from '../../constants/pdfPage';
import { darkColors, fontFamilies, lightColors } from '../../theme';
import type { PdfAssets } from './pdfAssets';

const SANS = `${fontFamilies.regular}, sans-serif`;
const SERIF = `${fontFamilies.serif}, serif`;
const { text, textSecondary, border, primary, accent, accentTint } = lightColors;

function createFontFace(family: string, base64: string): string {
  const source = `url(data:font/ttf;base64,${base64})`;
  return `@font-face { font-family: ${family}; font-display: swap; src: ${source}; }`;
}

// iOS prints a CSS point about 7 % larger than Android does, so no block relies on filling a page.
// WebKit ignores `break-after: avoid`. Instead, `.keep` reserves room for the first lines that
// follow it, inside a box that cannot break.
const RULES = `
@page {
  size: A4;
  margin: ${PDF_PAGE.margin}pt;
  @bottom-center { content: counter(page); font: 8pt ${SANS}; color: ${textSecondary}; }
}
@page :first { @bottom-center { content: none; } }
* { margin: 0; padding: 0; box-sizing: border-box; }
html { -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 10.5pt/1.55 ${SANS}; color: ${text}; overflow-wrap: break-word; }
h1, h2, h3 { font-weight: 400; }
img { display: block; width: 100%; }
section + section { break-before: page; }
section > :last-child { margin-bottom: 0; }
.keep, .unbroken { break-inside: avoid; }
.keep::after { content: ''; display: block; height: 3.4em; margin-bottom: -3.4em; }
.overline { font: 8.5pt/1.4 ${SANS}; letter-spacing: 1.2pt; text-transform: uppercase; color: ${accent}; }
.caption { font-size: 9pt; color: ${textSecondary}; }

.picture { position: relative; }
.picture img { border-radius: 10pt; object-fit: cover; }
.cover { text-align: center; }
.cover img { height: 610pt; }
.cover header { position: absolute; top: 72pt; left: 0; right: 0; color: ${darkColors.text}; }
.cover .overline { font-size: 11pt; letter-spacing: 3pt; color: ${darkColors.accent}; }
.cover h1 { font: 42pt/1.3 ${SERIF}; }
.cover header p:last-child { font: 20pt/1.3 ${SERIF}; }
.moons { display: flex; justify-content: center; gap: 14pt; margin: 26pt 0 12pt; }
.moons svg { width: 16pt; height: 16pt; }

.night .picture img { height: 280pt; object-position: 50% 86%; }
.night .picture svg { position: absolute; top: 18pt; right: 22pt; width: 24pt; height: 24pt; }
.title { margin: 16pt 0 14pt; text-align: center; }
.title h2 { font: 26pt/1.3 ${SERIF}; }
.sentence { margin: 9pt 24pt 0; font: 13pt/1.45 ${SERIF}; color: ${primary}; }
.steps { display: flex; flex-wrap: wrap; justify-content: center; gap: 2pt 12pt; margin-top: 9pt; }
.steps li { list-style: none; font-size: 8.5pt; color: ${textSecondary}; }
.steps svg { width: 8pt; height: 8pt; margin-right: 3pt; fill: none; stroke: ${primary}; stroke-width: 1.6; }
.title::after { content: ''; display: block; width: 36pt; margin: 14pt auto 0; border-top: 0.75pt solid ${accent}; }

.block { margin-top: 12pt; }
.block h3 { margin-bottom: 2pt; font: 11.5pt/1.45 ${SERIF}; color: ${primary}; }
.entry h3 { font: 9pt/1.5 ${SANS}; color: ${accent}; }
.entry .keep { padding-top: 10pt; border-top: 0.5pt solid ${border}; }
.text { white-space: pre-wrap; orphans: 2; widows: 2; }
.wish { margin: 0 0 20pt; padding: 20pt 32pt 24pt; border-radius: 10pt; text-align: center; background: ${accentTint}; break-inside: avoid; }
.wish h3 { color: ${accent}; }
.wish .text { font: 17pt/1.5 ${SERIF}; }
.line { height: 21pt; border-bottom: 0.5pt solid ${border}; }
.photos { display: flex; gap: 6pt; margin: 5pt 0 7pt; }
.photos img { border-radius: 5pt; }

.compact { font-size: 8pt; line-height: 1.45; }
.compact .opening { display: flex; align-items: center; gap: 18pt; }
.compact .picture { flex: 0 0 130pt; }
.compact.night .picture img { height: 130pt; object-position: bottom; }
.compact.night .picture svg { top: 10pt; right: 10pt; width: 13pt; height: 13pt; }
.compact .title { margin: 0; text-align: left; }
.compact .title::after { display: none; }
.compact .sentence { margin: 6pt 0 0; font-size: 11pt; }
.compact .steps { justify-content: flex-start; gap: 0 8pt; margin-top: 6pt; }
.compact .steps li { font-size: 7pt; }
.compact .block { margin-top: 8pt; }
.compact .block h3 { font-size: 10pt; }
`;

export function createStylesheet(fonts: PdfAssets['fonts']): string {
  return [
    createFontFace(fontFamilies.regular, fonts.sans),
    createFontFace(fontFamilies.serif, fonts.serif),
    RULES,
  ].join('\n');
}
