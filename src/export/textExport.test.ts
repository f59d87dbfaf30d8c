import { createDraftCycle, createEmptyCycle } from '../../dev/scenarios/sampleCycles';
import { AFTER_SEASON, createAnsweredCycle } from '../../test/exportSamples';
import { createEntry } from '../../test/reviewFixtures';
import { getCard } from '../content/cards';
import { getChapter } from '../content/chapters';
import { saveChecklistItem, setMonthNote, setTransition } from '../domain/cycleEdits';
import type { BoardItem } from '../types/board';
import { createCompleteText, createCycleText, getCycleTextDateRange } from './textExport';

const TODAY = '2027-01-07';
const CONTEXT = { now: AFTER_SEASON, unlocked: true };
const NO_DATA = { cycles: [], entries: [], cardNotes: [], board: [] };
const updatedAt = AFTER_SEASON.toISOString();

test('puts an answer under its question, with its line breaks', () => {
  const answer = '🌙 <3 & <b>x</b>\n\nZeile 2';

  const text = createCycleText(createAnsweredCycle({ 3: [answer] }), [], TODAY);

  expect(text).toContain(`${getChapter(3).questions[0]?.text}\n${answer}\n`);
});

test('leaves out an unanswered question, which belongs to the purchase', () => {
  const text = createCycleText(createAnsweredCycle({ 3: [' \n'] }), [], TODAY);

  expect(text).not.toContain(getChapter(3).questions[0]?.text);
});

test('names the date and the month of a night', () => {
  const text = createCycleText({ ...createEmptyCycle(2027), nightOneMonth: 'mar' }, [], TODAY);

  expect(text).toContain(
    'Donnerstag, 24. Dezember 2026 · Christnacht · Vollmond\nSteht für den März (Lenzing)',
  );
});

test('holds the unsealed drafts', () => {
  const text = createCycleText(createDraftCycle(2027, 2), [], TODAY);

  expect(text).toContain('Wunsch 1\nTestwunsch 1\n\nWunsch 2\nTestwunsch 2\n');
});

test('holds the transition text', () => {
  const cycle = setTransition(createEmptyCycle(2027), 'Leiser werden.', CONTEXT);

  expect(createCycleText(cycle, [], TODAY)).toMatch(/Dein Übergang\n-+\n\nLeiser werden\./);
});

test('dates a January note a year later when night 1 stands for March', () => {
  const cycle = { ...createEmptyCycle(2027), nightOneMonth: 'mar' as const };
  const notedCycle = setMonthNote(cycle, { month: 1, text: 'Viel Schnee.' }, CONTEXT);

  expect(createCycleText(notedCycle, [], TODAY)).toContain('Januar 2028\nViel Schnee.');
});

test("holds the user's own checklist items", () => {
  const item = { id: 'own', label: 'Wolldecke', done: false };
  const cycle = saveChecklistItem(createEmptyCycle(2027), item, AFTER_SEASON);

  expect(createCycleText(cycle, [], TODAY)).toContain('– Wolldecke');
});

test('prints a journal entry with its type, date, night and photo count', () => {
  const photos = [{ id: 'photo', width: 4, height: 3 }];
  const entry = createEntry('2026-12-26', 'Ein Haus.', { night: 2, photos });

  expect(createCycleText(createEmptyCycle(2027), [entry], TODAY)).toContain(
    'Gedanke · Samstag, 26. Dezember 2026 · Zweite Nacht\nEin Haus.\n[1 Foto in der App]',
  );
});

test.each([
  ['jan', '2027-12-31'],
  ['mar', '2028-02-31'],
] as const)('a cycle that starts with %s covers the dates up to %s', (nightOneMonth, lastDate) => {
  const range = getCycleTextDateRange({ ...createEmptyCycle(2027), nightOneMonth });

  expect(range).toEqual({ firstDate: '2026-12-21', lastDate });
});

test('the complete text puts a card note under its question', () => {
  const cardNotes = [{ id: 'note', cardId: 5, date: TODAY, text: 'Mein Gedanke.', updatedAt }];

  expect(createCompleteText({ ...NO_DATA, cardNotes }, TODAY)).toContain(
    `${getCard(5).question}\nMein Gedanke.`,
  );
});

test('the complete text lists the words of the board', () => {
  const tile = { id: 'word', x: 0, y: 0, scale: 1, rotation: 0, updatedAt };
  const board: BoardItem[] = [{ ...tile, kind: 'word', text: 'Weite', style: 'gold' }];

  expect(createCompleteText({ ...NO_DATA, board }, TODAY)).toContain('– Weite');
});
