import { getMoonPath, type MoonPhase } from '../../domain/moon';
import { fixedColors } from '../../theme';
import type { PdfAssets } from './pdfAssets';
import { createStylesheet } from './stylesheet';

/** For element content. The user's text never goes into an attribute. */
export function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

/** Keeps line breaks. Several empty lines in a row become one, so they cannot fill a page. */
export function renderUserText(text: string): string {
  return `<p class="text">${escapeHtml(text.trim().replace(/\n\s*\n/g, '\n\n'))}</p>`;
}

/** `lead` stays on one page with `heading` and the first lines of `body`. Both are markup. */
export function renderBlock(
  heading: string,
  body: string,
  { className = '', lead = '' } = {},
): string {
  const head = `<div class="keep"><h3>${escapeHtml(heading)}</h3>${lead}</div>`;
  return `<div class="block ${className}">${head}${body}</div>`;
}

export function renderImage(type: 'webp' | 'jpeg', base64: string): string {
  return `<img alt="" src="data:image/${type};base64,${base64}">`;
}

export function renderMoon(phase: MoonPhase): string {
  const disc = `<circle r="10.5" fill="${fixedColors.moonUnlit}"/>`;
  const litPart = `<path d="${getMoonPath(phase, 10)}" fill="${fixedColors.moonLit}"/>`;
  return `<svg viewBox="-11 -11 22 22">${disc}${litPart}</svg>`;
}

export function renderDocument(
  title: string,
  fonts: PdfAssets['fonts'],
  sections: readonly string[],
): string {
  return [
    '<!DOCTYPE html><html lang="de"><head><meta charset="utf-8">',
    `<title>${escapeHtml(title)}</title>`,
    `<style>${createStylesheet(fonts)}</style></head><body>`,
    ...sections,
    '</body></html>',
  ].join('');
}
