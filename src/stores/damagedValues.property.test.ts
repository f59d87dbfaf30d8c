import fc from 'fast-check';
import fixture from '../../test/fixtures/storage-v1.json';
import { createStoreServices, flushPromises, launchStores } from '../../test/storeHarness';
import { parseKey } from '../storage/keys';
import { parsePartKey } from '../storage/valueParts';
import { loadBackupData } from './createBackup';

const FIXTURE_VALUES = new Map(Object.entries(fixture));
const PARAMETERS = { seed: 7, numRuns: 400 };

/** Replaces the `index`-th number, string or literal, so that the result is mostly valid JSON. */
function replaceToken(json: string, index: number, replacement: string): string {
  const tokens = [...json.matchAll(/"[^"]*"|[\d.]+|true|false|null/g)];
  const token = tokens[index % tokens.length];
  return json.slice(0, token.index) + replacement + json.slice(token.index + token[0].length);
}

const damageArbitrary = fc.constantFrom(...FIXTURE_VALUES).chain(([key, json]) => {
  const offset = fc.nat(json.length - 1);
  return fc.record({
    key: fc.constant(key),
    damagedValue: fc.oneof(
      offset.map((end) => json.slice(0, end)),
      fc
        .tuple(offset, fc.string({ maxLength: 2 }))
        .map(([index, text]) => json.slice(0, index) + text + json.slice(index + 1)),
      fc
        .tuple(fc.nat(), fc.json({ maxDepth: 1 }))
        .map(([index, value]) => replaceToken(json, index, value)),
      fc.json(),
      fc.string({ unit: 'binary' }),
      fc.constantFrom(...FIXTURE_VALUES.values()),
    ),
  });
});

/** Starts on `values` and loads everything. */
async function loadPartitions(values: Map<string, string>) {
  const stores = await launchStores(createStoreServices('2026-12-02T12:00', values));
  const { settings, board, cycles, entries, cardNotes } = await loadBackupData(stores);
  await flushPromises();
  const recordsByPartition = [
    { name: 'settings', record: settings },
    { name: 'board', record: board },
    ...cycles.map((record) => ({ name: `cycle/${record.year}`, record })),
    ...entries.map((record) => ({ name: `journal/${record.date.slice(0, 7)}`, record })),
    ...cardNotes.map((record) => ({ name: `cardNotes/${record.date.slice(0, 7)}`, record })),
  ];
  return { stores, recordsByPartition };
}

const getValueKey = (key: string) => parsePartKey(key)?.key ?? key;

test('a damaged value neither stops start-up nor affects another partition', async () => {
  const intact = await loadPartitions(new Map(FIXTURE_VALUES));

  await fc.assert(
    fc.asyncProperty(damageArbitrary, async ({ key, damagedValue }) => {
      const isOtherPartition = ({ name }: { name: string }) =>
        name !== parseKey(getValueKey(key))?.name;
      const values = new Map(FIXTURE_VALUES).set(key, damagedValue);

      await loadPartitions(values);
      const { recordsByPartition } = await loadPartitions(values);

      expect(recordsByPartition.filter(isOtherPartition)).toEqual(
        intact.recordsByPartition.filter(isOtherPartition),
      );
    }),
    PARAMETERS,
  );
});

test('a value that is reported keeps its bytes while the user writes to every partition', () =>
  fc.assert(
    fc.asyncProperty(damageArbitrary, async ({ key, damagedValue }) => {
      const intact = await loadBackupData((await loadPartitions(new Map(FIXTURE_VALUES))).stores);
      const values = new Map(FIXTURE_VALUES).set(key, damagedValue);
      const { stores } = await loadPartitions(values);
      fc.pre(
        stores.storageStatus
          .getState()
          .unreadableValues.some((value) => value.key === getValueKey(key)),
      );

      stores.settings.getState().updateSettings({ haptics: true });
      stores.cycles.getState().saveCycles(intact.cycles);
      stores.board.getState().saveItems([...intact.board]);
      await stores.journal.getState().saveRecords(intact.entries);
      await stores.cardNotes.getState().saveRecords(intact.cardNotes);
      await stores.writeQueue.waitUntilSaved();

      expect(values.get(key)).toBe(damagedValue);
    }),
    PARAMETERS,
  ));
