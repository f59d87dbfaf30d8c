import { listAnsweredQuestions } from '../../domain/answers';
import { formatNight, formatSeason } from '../../domain/format';
import type { Cycle } from '../../types/cycle';
import { renderDocument } from './markup';
import { renderNight } from './nightMarkup';
import type { PdfAssets } from './pdfAssets';

/** Both hold for the regular layout on iOS, which has less room than Android. */
const CHARACTERS_PER_LINE = 85;
const MAX_REGULAR_LINE_COUNT = 10;

function estimateLineCount(cycle: Cycle, night: number): number {
  return listAnsweredQuestions(cycle, night)
    .flatMap(({ answer }) => answer.trim().split('\n'))
    .reduce((count, line) => count + Math.max(1, Math.ceil(line.length / CHARACTERS_PER_LINE)), 0);
}

/**
 * One night on one page. Long answers get a smaller image and smaller type. What exceeds even that
 * page continues on the next one: the user's text is never cut.
 */
export function createNightSheetMarkup(cycle: Cycle, night: number, assets: PdfAssets): string {
  const isCompact = estimateLineCount(cycle, night) > MAX_REGULAR_LINE_COUNT;
  const className = isCompact ? 'night compact' : 'night';
  return renderDocument(`${formatNight(night)} ${formatSeason(cycle.year)}`, assets.fonts, [
    `<section class="${className}">${renderNight(cycle, night, assets)}</section>`,
  ]);
}
