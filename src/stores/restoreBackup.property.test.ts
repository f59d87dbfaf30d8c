import fc from 'fast-check';
import { deviceDataArbitrary } from '../../test/backupArbitraries';
import {
  cloneDevice,
  createBackupBytes,
  createDevice,
  readDevice,
  restoreBackupBytes,
} from '../../test/backupDevice';
import { isBlank } from '../domain/text';
import { BackupError } from '../export/backup/backupError';

const PARAMETERS = { seed: 2027, numRuns: 100 };
const twoDevices = [deviceDataArbitrary, deviceDataArbitrary] as const;

/** Every `text` in `value`, apart from the wish drafts, which sealed wishes replace. */
function listTexts(value): string[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => {
    if (key === 'drafts') return [];
    return key === 'text' ? [child] : listTexts(child);
  });
}

function countReleases({ wishes }) {
  return wishes.status === 'sealed' ? wishes.releases.length : -1;
}

/** Restores a backup of `sourceData` onto a device that holds `targetData`. */
async function restoreOnto(sourceData, targetData) {
  const bytes = await createBackupBytes(await createDevice(sourceData));
  const target = await createDevice(targetData);
  const initialTarget = cloneDevice(target);
  await restoreBackupBytes(target, bytes);
  return { bytes, target, initialTarget, result: await readDevice(target) };
}

test('backup and restore reproduce any state on an empty install', () =>
  fc.assert(
    fc.asyncProperty(deviceDataArbitrary, async (data) => {
      const { result } = await restoreOnto(data, {});

      expect(result).toEqual(await readDevice(await createDevice(data)));
    }),
    PARAMETERS,
  ));

test('restoring loses no text of either side', () =>
  fc.assert(
    fc.asyncProperty(...twoDevices, async (sourceData, targetData) => {
      const { result } = await restoreOnto(sourceData, targetData);

      const keptTexts = listTexts(result);
      const lostTexts = listTexts([sourceData, targetData]).filter(
        (text) => !isBlank(text) && !keptTexts.some((kept) => kept.includes(text.trim())),
      );
      expect(lostTexts).toEqual([]);
    }),
    PARAMETERS,
  ));

test('after a restore the photo files are exactly those of both sides', () =>
  fc.assert(
    fc.asyncProperty(...twoDevices, async (sourceData, targetData) => {
      const { result, initialTarget } = await restoreOnto(sourceData, targetData);

      const sides = await Promise.all(
        [initialTarget, await createDevice(sourceData)].map(readDevice),
      );
      expect(result.photoFiles).toEqual(new Map(sides.flatMap((side) => [...side.photoFiles])));
    }),
    PARAMETERS,
  ));

test('restoring never unseals wishes or lowers the release count', () =>
  fc.assert(
    fc.asyncProperty(...twoDevices, async (sourceData, targetData) => {
      const { result } = await restoreOnto(sourceData, targetData);

      for (const cycle of [...sourceData.cycles, ...targetData.cycles]) {
        const merged = result.cycles.find(({ year }) => year === cycle.year);
        expect(countReleases(merged)).toBeGreaterThanOrEqual(countReleases(cycle));
      }
    }),
    PARAMETERS,
  ));

test('after a restore only the newest cycle is current', () =>
  fc.assert(
    fc.asyncProperty(...twoDevices, async (sourceData, targetData) => {
      const { result } = await restoreOnto(sourceData, targetData);

      expect(result.cycles.slice(1).filter(({ archivedAt }) => archivedAt === null)).toEqual([]);
    }),
    PARAMETERS,
  ));

test('restoring again a day later changes nothing', () =>
  fc.assert(
    fc.asyncProperty(...twoDevices, async (sourceData, targetData) => {
      const { bytes, target, result } = await restoreOnto(sourceData, targetData);
      target.clock.now = () => new Date('2027-01-06T20:00:00.000Z');

      await restoreBackupBytes(target, bytes);

      expect(await readDevice(target)).toEqual(result);
    }),
    PARAMETERS,
  ));

test('restoring again after an interruption at any write gives the same result', () =>
  fc.assert(
    fc.asyncProperty(...twoDevices, async (sourceData, targetData) => {
      const { bytes, target, initialTarget, result } = await restoreOnto(sourceData, targetData);

      for (const { key, value } of target.storage.writes) {
        if (value === null) initialTarget.storage.values.delete(key);
        else initialTarget.storage.values.set(key, value);
        const interruptedTarget = cloneDevice(initialTarget);
        await restoreBackupBytes(interruptedTarget, bytes);
        expect(await readDevice(interruptedTarget)).toEqual(result);
      }
    }),
    { ...PARAMETERS, numRuns: 30 },
  ));

test('a damaged backup is refused without a change, unless only unused bytes differ', async () => {
  const [sourceData, targetData] = fc.sample(deviceDataArbitrary, { seed: 7, numRuns: 2 });
  const { bytes, initialTarget, result } = await restoreOnto(sourceData, targetData);
  const offset = fc.nat(bytes.length - 1);
  // Most bytes are entry data, so the central directory at the end gets an arbitrary of its own.
  const directoryOffset = fc.nat(800).map((distance) => bytes.length - 1 - distance);
  const damagedBytes = fc.oneof(
    offset.map((end) => bytes.slice(0, end)),
    offset.map((removedIndex) => bytes.filter((_, index) => index !== removedIndex)),
    fc
      .tuple(fc.oneof(offset, directoryOffset), fc.integer({ min: 1, max: 255 }))
      .map(([index, mask]) => bytes.with(index, bytes[index] ^ mask)),
  );

  await fc.assert(
    fc.asyncProperty(damagedBytes, async (damaged) => {
      const target = cloneDevice(initialTarget);

      const error = await restoreBackupBytes(target, damaged).catch((reason) => reason);

      if (error) expect(error).toBeInstanceOf(BackupError);
      expect(await readDevice(target)).toEqual(error ? await readDevice(initialTarget) : result);
    }),
    { ...PARAMETERS, numRuns: 600 },
  );
});
