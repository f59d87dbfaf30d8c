import { APP_NAME } from '../constants/app';
import { NIGHT_COUNT } from '../constants/limits';
import { getCard } from '../content/cards';
import { getChapter } from '../content/chapters';
import { DEFAULT_CHECKLIST } from '../content/preparation';
import { listAnsweredQuestions } from '../domain/answers';
import { getCycleMonth, getMonthNote, listCycleMonths } from '../domain/cycleMonths';
import { formatFullDate, formatMonthKey, formatNight, formatSeason } from '../domain/format';
import { getNightFacts } from '../domain/nightFacts';
import { getSeasonDateRange, NIGHT_NUMBERS } from '../domain/season';
import { formatCount, isBlank } from '../domain/text';
import { readThirteenthWish } from '../domain/wishes';
import type { BoardItem } from '../types/board';
import type { CardNote } from '../types/cardNote';
import type { Cycle } from '../types/cycle';
import type { JournalEntry } from '../types/journal';
import {
  formatEntryHeading,
  formatEvening,
  formatLongDate,
  listCompletedSteps,
} from './exportContent';

/** Each list is ordered from oldest to newest. */
export interface CompleteExportData {
  cycles: readonly Cycle[];
  entries: readonly JournalEntry[];
  cardNotes: readonly CardNote[];
  board: readonly BoardItem[];
}

/** Text that a blank line separates from its neighbours. */
type Block = string;

/** Without it, some viewers decode a .txt file as Latin-1 and garble the umlauts. */
const BYTE_ORDER_MARK = '\uFEFF';

/** From 21 December through the last month that the cycle covers. */
export function getCycleTextDateRange(cycle: Cycle): { firstDate: string; lastDate: string } {
  const lastMonthKey = getCycleMonth(cycle, NIGHT_COUNT).monthKey;
  // Dates are compared as strings, so day 31 also ends a shorter month.
  return { firstDate: getSeasonDateRange(cycle.year).firstDate, lastDate: `${lastMonthKey}-31` };
}

/** A section without content is left out. */
function createSection(title: string, underline: '=' | '-', blocks: readonly Block[]): Block[] {
  if (blocks.length === 0) return [];
  return [`\n${title}\n${underline.repeat(title.length)}`, ...blocks];
}

function createLabelledText(label: string, text: string): Block[] {
  return isBlank(text) ? [] : [`${label}\n${text.trim()}`];
}

function createList(items: readonly string[]): Block[] {
  return items.length === 0 ? [] : [items.map((item) => `– ${item}`).join('\n')];
}

function createNightSection(cycle: Cycle, night: number): Block[] {
  const { name, oldName } = getNightFacts(cycle, night).monthName;
  return createSection(`${formatNight(night)}: ${getChapter(night).theme}`, '-', [
    `${formatEvening(cycle, night)}\nSteht für den ${name} (${oldName})`,
    ...createList(listCompletedSteps(cycle, night)),
    ...listAnsweredQuestions(cycle, night).flatMap(({ question, answer }) =>
      createLabelledText(question, answer),
    ),
  ]);
}

function createWishSection(cycle: Cycle): Block[] {
  if (cycle.wishes.status === 'draft') {
    const drafts = cycle.wishes.drafts.flatMap(({ text }, index) =>
      createLabelledText(`Wunsch ${index + 1}`, text),
    );
    return createSection('Deine Wünsche (nicht versiegelt)', '-', drafts);
  }
  const wish = readThirteenthWish(cycle);
  if (!wish) return [];
  return createSection('Der dreizehnte Wunsch', '-', [
    wish.text,
    ...createLabelledText('Deine Notiz', wish.note),
  ]);
}

function createCycleSection(cycle: Cycle): Block[] {
  const ownChecklistLabels = cycle.checklist
    .filter(({ id }) => !DEFAULT_CHECKLIST.some((item) => item.id === id))
    .map(({ label }) => label);
  const transition = cycle.transition?.text ?? '';
  const monthNotes = listCycleMonths(cycle).flatMap(({ month, monthKey }) =>
    createLabelledText(formatMonthKey(monthKey), getMonthNote(cycle, month)),
  );
  return createSection(`Rauhnächte ${formatSeason(cycle.year)}`, '=', [
    ...NIGHT_NUMBERS.flatMap((night) => createNightSection(cycle, night)),
    ...createWishSection(cycle),
    ...createSection('Dein Übergang', '-', isBlank(transition) ? [] : [transition.trim()]),
    ...createSection('Monatsnotizen', '-', monthNotes),
    ...createSection('Was du außerdem bereitlegen wolltest', '-', createList(ownChecklistLabels)),
  ]);
}

function formatEntry(entry: JournalEntry): Block {
  const photoCount = entry.photos.length;
  const photoNote = photoCount > 0 && `[${formatCount(photoCount, 'Foto', 'Fotos')} in der App]`;
  return [formatEntryHeading(entry), entry.text.trim(), photoNote].filter(Boolean).join('\n');
}

function createDocument(today: string, blocks: readonly Block[]): string {
  const header = `${APP_NAME}\nExportiert am ${formatFullDate(today)}`;
  return `${BYTE_ORDER_MARK}${[header, ...blocks].join('\n\n')}\n`;
}

/** `entries` are those of `getCycleTextDateRange`, from oldest to newest. */
export function createCycleText(
  cycle: Cycle,
  entries: readonly JournalEntry[],
  today: string,
): string {
  return createDocument(today, [
    ...createCycleSection(cycle),
    ...createSection('Journal', '=', entries.map(formatEntry)),
  ]);
}

export function createCompleteText(
  { cycles, entries, cardNotes, board }: CompleteExportData,
  today: string,
): string {
  const cardBlocks = cardNotes.flatMap(({ cardId, date, text }) =>
    createLabelledText(
      `Karte ${cardId} · ${formatLongDate(date)}\n${getCard(cardId).question}`,
      text,
    ),
  );
  const boardWords = board.flatMap((item) => (item.kind === 'word' ? [item.text] : []));
  return createDocument(today, [
    ...cycles.flatMap(createCycleSection),
    ...createSection('Journal', '=', entries.map(formatEntry)),
    ...createSection('Gedanken zu den Karten', '=', cardBlocks),
    ...createSection('Visionboard', '=', createList(boardWords)),
  ]);
}
