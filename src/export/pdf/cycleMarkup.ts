import { APP_NAME } from '../../constants/app';
import { NIGHT_COUNT } from '../../constants/limits';
import { selectNightEntries } from '../../domain/entrySelection';
import { formatFullDate, formatSeason } from '../../domain/format';
import { getNightFacts } from '../../domain/nightFacts';
import { getNightDate, NIGHT_NUMBERS } from '../../domain/season';
import { isBlank } from '../../domain/text';
import { readThirteenthWish } from '../../domain/wishes';
import type { Cycle } from '../../types/cycle';
import type { JournalEntry } from '../../types/journal';
import { renderEntry } from './entryMarkup';
import { renderBlock, renderDocument, renderImage, renderMoon, renderUserText } from './markup';
import { renderNight } from './nightMarkup';
import type { CyclePdfAssets } from './pdfAssets';

function renderCover(cycle: Cycle, coverImage: string): string {
  const moons = NIGHT_NUMBERS.map((night) => renderMoon(getNightFacts(cycle, night).moonPhase));
  const firstDate = formatFullDate(getNightDate(cycle, 1));
  const lastDate = formatFullDate(getNightDate(cycle, NIGHT_COUNT));
  return `<section class="cover">
    <div class="picture">
      ${renderImage('webp', coverImage)}
      <header>
        <p class="overline">${APP_NAME}</p>
        <h1>Meine Rauhnächte</h1>
        <p>${formatSeason(cycle.year)}</p>
      </header>
    </div>
    <div class="moons">${moons.join('')}</div>
    <p class="caption">${firstDate} bis ${lastDate}</p>
  </section>`;
}

/** A section without content is left out, so that no page holds only a title. */
function renderTitledSection(overline: string, title: string, content: string): string {
  if (content === '') return '';
  const header = `<header class="title"><p class="overline">${overline}</p><h2>${title}</h2></header>`;
  return `<section>${header}${content}</section>`;
}

function renderNote(heading: string, text = ''): string {
  return isBlank(text) ? '' : renderBlock(heading, renderUserText(text));
}

function renderClosingSection(cycle: Cycle): string {
  const wish = readThirteenthWish(cycle);
  const content = [
    wish
      ? renderBlock('Der dreizehnte Wunsch', renderUserText(wish.text), { className: 'wish' })
      : '',
    renderNote('Deine Notiz zum Wunsch', wish?.note),
    renderNote('Dein Übergang', cycle.transition?.text),
  ];
  return renderTitledSection('Nach den zwölf Nächten', 'Was bleibt', content.join(''));
}

/** `entries` are those of the cycle's season, from oldest to newest. */
export function createCycleMarkup(
  cycle: Cycle,
  entries: readonly JournalEntry[],
  assets: CyclePdfAssets,
): string {
  const renderEntries = (selectedEntries: readonly JournalEntry[]): string =>
    selectedEntries.map((entry) => renderEntry(entry, assets.photos)).join('');
  const nightSections = NIGHT_NUMBERS.map((night) => {
    const nightEntries = renderEntries(selectNightEntries(entries, cycle, night));
    return `<section class="night">${renderNight(cycle, night, assets)}${nightEntries}</section>`;
  });
  const otherEntries = renderEntries(entries.filter(({ night }) => night === null));
  return renderDocument(`Meine Rauhnächte ${formatSeason(cycle.year)}`, assets.fonts, [
    renderCover(cycle, assets.coverImage),
    ...nightSections,
    renderTitledSection('Aus dem Journal', 'Zwischen den Jahren', otherEntries),
    renderClosingSection(cycle),
  ]);
}
