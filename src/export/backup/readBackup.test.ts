import { readFileSync } from 'node:fs';
import path from 'node:path';
import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate, zipSync } from 'fflate';
import {
  createBackupBytes,
  createDevice,
  createEntry,
  createPhoto,
  readBackupBytes,
  readDevice,
  restoreBackupBytes,
} from '../../../test/backupDevice';
import { readThirteenthWish } from '../../domain/wishes';
import { FORMAT_VERSION } from '../../storage/migrations';
import { BACKUP_LIMITS } from './limits';
import { readBackup } from './readBackup';

const JOURNAL_PATH = 'data/journal/2026-12.json';
const ENTRY = createEntry('a', { text: 'Äpfel 🌙 '.repeat(9000), photos: [createPhoto('p')] });

let original: Uint8Array;
let files: Record<string, Uint8Array>;

beforeAll(async () => {
  original = await createBackupBytes(await createDevice({ entries: [ENTRY] }));
  files = unzipSync(original);
});

function mapFiles(transform: (name: string, bytes: Uint8Array) => [string, Uint8Array]) {
  return Object.fromEntries(Object.entries(files).map(([name, bytes]) => transform(name, bytes)));
}

function replaceText(name: string, search: string | RegExp, replacement: string) {
  return zipSync({
    ...files,
    [name]: strToU8(strFromU8(files[name]).replace(search, replacement)),
  });
}

function removeFile(removedName: string) {
  return zipSync(
    Object.fromEntries(Object.entries(files).filter(([name]) => name !== removedName)),
  );
}

/** Deflates with the sizes in data descriptors, as the Finder does. */
function zipAsStream(entries: Record<string, Uint8Array>) {
  const chunks = [];
  const zip = new Zip((_, chunk) => chunks.push(chunk));
  for (const [name, bytes] of Object.entries(entries)) {
    const entry = new ZipDeflate(name);
    zip.add(entry);
    entry.push(bytes, true);
  }
  zip.end();
  return new Uint8Array(Buffer.concat(chunks));
}

/** Overwrites a 16-bit field in the central header of `name`. */
function patchCentralHeader(bytes: Uint8Array, name: string, fieldOffset: number, value: number) {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt16LE(value, buffer.lastIndexOf(name) - 46 + fieldOffset);
  return new Uint8Array(buffer);
}

function readFixture(name: string) {
  return new Uint8Array(readFileSync(path.join(__dirname, '../../../test/fixtures', name)));
}

test.each([
  ['with deflate', () => zipSync(files)],
  ['with data descriptors', () => zipAsStream(files)],
  [
    'in a directory with macOS metadata',
    () =>
      zipAsStream({
        ...mapFiles((name) => [`__MACOSX/Kopie für mich/${name}`, strToU8('metadata')]),
        'Kopie für mich/': new Uint8Array(),
        'Kopie für mich/.DS_Store': strToU8('metadata'),
        ...mapFiles((name, bytes) => [`Kopie für mich/${name}`, bytes]),
      }),
  ],
  [
    'with backslashes',
    () => zipSync(mapFiles((name, bytes) => [`Kopie/${name}`.replaceAll('/', '\\'), bytes])),
  ],
  [
    'with byte order marks',
    () =>
      zipSync(
        mapFiles((name, bytes) => [
          name,
          name.endsWith('.json') ? strToU8(`\uFEFF${strFromU8(bytes)}`) : bytes,
        ]),
      ),
  ],
  [
    'with entries that name other paths',
    () => zipSync({ ...files, '../x.jpg': strToU8('x'), 'photos/../../y.jpg': strToU8('y') }),
  ],
])('restores a backup that was zipped again %s', async (_, createBytes) => {
  const device = await createDevice();

  await restoreBackupBytes(device, createBytes());

  expect(await readDevice(device)).toEqual(
    await readDevice(await createDevice({ entries: [ENTRY] })),
  );
});

test.each([
  ['an empty file', 'empty', () => new Uint8Array()],
  ['half a backup', 'truncated', () => original.slice(0, original.length / 2)],
  ['a backup without its last byte', 'truncated', () => original.slice(0, -1)],
  ['the text export', 'foreign', () => strToU8('Zwölfnacht\nRauhnächte 2026/27')],
  ['another ZIP file', 'foreign', () => zipSync({ 'journal.json': strToU8('[]') })],
  [
    'a newer version',
    'newerVersion',
    () => replaceText('zwoelfnacht.json', /.*/, `{"version":${FORMAT_VERSION + 1}}`),
  ],
  ['a missing month', 'damaged', () => removeFile(JOURNAL_PATH)],
  ['a missing photo', 'damaged', () => removeFile('photos/p.jpg')],
  ['invalid JSON', 'damaged', () => replaceText(JOURNAL_PATH, /]$/, '')],
  ['a photo id that names a path', 'damaged', () => replaceText(JOURNAL_PATH, '"p"', '"../p"')],
  [
    'an unknown partition name',
    'damaged',
    () => replaceText('zwoelfnacht.json', 'journal/', 'Journal/'),
  ],
  ['an instant with an offset', 'damaged', () => replaceText(JOURNAL_PATH, 'Z"', '+01:00"')],
  ['a wrong CRC', 'damaged', () => patchCentralHeader(original, 'photos/p.jpg', 16, 0)],
  [
    'an entry that inflates beyond its declared size',
    'damaged',
    () => patchCentralHeader(zipSync(files), JOURNAL_PATH, 26, 0),
  ],
  ['an encrypted entry', 'unsupported', () => patchCentralHeader(original, JOURNAL_PATH, 8, 1)],
  ['a bzip2 entry', 'unsupported', () => patchCentralHeader(original, JOURNAL_PATH, 10, 12)],
])('refuses %s as %s', async (_, code, createBytes) => {
  const device = await createDevice();

  await expect(restoreBackupBytes(device, createBytes())).rejects.toMatchObject({ code });

  expect(device.storage.writes).toEqual([]);
  expect(device.photos.getStoredIds()).toEqual([]);
  expect(device.fileSystem.openHandleCount).toBe(0);
});

test.each(Object.keys(BACKUP_LIMITS))('refuses a backup beyond the limit %s', async (name) => {
  const limits = { ...BACKUP_LIMITS, [name]: 5 };

  await expect(readBackupBytes(await createDevice(), original, { limits })).rejects.toMatchObject({
    code: 'tooLarge',
  });
});

test('refuses a file above 3 GB without reading it', async () => {
  const reader = { size: 3_000_000_001, read: jest.fn(), close: jest.fn() };

  await expect(readBackup({ openReader: () => reader }, 'uri')).rejects.toMatchObject({
    code: 'tooLarge',
  });

  expect(reader.read).not.toHaveBeenCalled();
});

// The fixtures are never regenerated: every later version must open them as they are.
describe.each(['backup-v1.zip', 'backup-v1-zip64.zip'])('the fixture %s', (name) => {
  let result: Awaited<ReturnType<typeof readDevice>>;

  beforeAll(async () => {
    const device = await createDevice();
    await restoreBackupBytes(device, readFixture(name));
    result = await readDevice(device);
  });

  test('restores both cycles', () => {
    expect(result.cycles).toMatchObject([
      { year: 2027, archivedAt: null, wishes: { releases: { length: 3 } } },
      { year: 2026, archivedAt: expect.any(String), wishes: { releases: { length: 12 } } },
    ]);
  });

  test('restores the opened thirteenth wish', () => {
    expect(readThirteenthWish(result.cycles[1]).text).toMatch(/^Testwunsch \d+$/);
  });

  test('restores the journal', () => {
    expect(result.entries).toMatchObject([
      { date: '2026-12-27', text: 'Ein Haus voller Äpfel 🌙\n\nZeile 2', photos: { length: 1 } },
      { date: '2027-01-01', text: 'Neujahr im Schnee', photos: [] },
    ]);
  });

  test('restores the card notes and the board', () => {
    expect(result).toMatchObject({ cardNotes: { length: 2 }, board: { length: 6 } });
  });

  test('restores both files of all three photos', () => {
    expect(result.photoFiles.size).toBe(6);
  });
});
