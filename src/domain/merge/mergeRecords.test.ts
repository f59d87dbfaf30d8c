import { createJournalEntry } from '../../../test/storeHarness';
import { DEFAULT_SETTINGS } from '../../types/settings';
import {
  mergeBoardItems,
  mergeCardNotes,
  mergeJournalEntries,
  mergeSettings,
} from './mergeRecords';

const EARLIER = '2027-01-10T12:00:00.000Z';
const LATER = '2027-02-20T12:00:00.000Z';
const OLDER = createJournalEntry('a', '2027-01-10', { text: 'Alt' });
const NEWER = { ...OLDER, text: 'Neu', updatedAt: LATER };

test('a losing entry is kept under a new id', () => {
  expect(mergeJournalEntries([OLDER], [NEWER])).toEqual([
    NEWER,
    {
      ...OLDER,
      id: expect.stringMatching(/^conflict-a-/),
      text: 'Eintrag (frühere Fassung)\n\nAlt',
    },
  ]);
});

test('an entry that was only continued gives no conflict', () => {
  expect(mergeJournalEntries([OLDER], [{ ...NEWER, text: 'Alt und mehr' }])).toHaveLength(1);
});

test('a losing entry keeps only the photos that the winner lacks', () => {
  const shared = { id: 'shared', width: 4, height: 3 };
  const own = { ...shared, id: 'own' };

  const entries = mergeJournalEntries(
    [{ ...OLDER, photos: [shared, own] }],
    [{ ...OLDER, photos: [shared], updatedAt: LATER }],
  );

  expect(entries.map(({ photos }) => photos)).toEqual([[shared], [own]]);
});

test('merging the same entries again adds nothing', () => {
  const merged = mergeJournalEntries([NEWER], [OLDER]);

  expect(mergeJournalEntries(merged, [OLDER])).toEqual(merged);
});

test('a losing card note becomes an entry that names its card', () => {
  const note = { id: 'a', cardId: 7, date: '2027-01-10', text: 'Alt', updatedAt: EARLIER };

  expect(mergeCardNotes([note], [{ ...note, text: 'Neu', updatedAt: LATER }])).toMatchObject({
    value: [{ text: 'Neu' }],
    conflictEntries: [{ text: 'Gedanke zu Karte 7 (frühere Fassung)\n\nAlt' }],
  });
});

test('a moved tile takes its newer position without a conflict', () => {
  const tile = {
    id: 'a',
    kind: 'word',
    text: 'Weite',
    style: 'gold',
    x: 0,
    y: 0,
    scale: 1,
    rotation: 0,
    updatedAt: EARLIER,
  } as const;
  const moved = { ...tile, x: 0.5, updatedAt: LATER };

  expect(mergeBoardItems([tile], [moved])).toEqual({ value: [moved], conflictEntries: [] });
});

test('newer default settings replace neither a choice, the purchase nor the lock', () => {
  const chosen = {
    ...DEFAULT_SETTINGS,
    haptics: false,
    unlocked: true,
    unlockTxnId: 'txn',
    appLock: true,
    updatedAt: EARLIER,
  };

  expect(mergeSettings(chosen, { ...DEFAULT_SETTINGS, updatedAt: LATER })).toEqual({
    ...chosen,
    updatedAt: LATER,
  });
});

test('of two choices for one setting the newer stands', () => {
  const merged = mergeSettings(
    { ...DEFAULT_SETTINGS, theme: 'dark', updatedAt: LATER },
    { ...DEFAULT_SETTINGS, theme: 'light', updatedAt: EARLIER },
  );

  expect(merged.theme).toBe('dark');
});
