import { strFromU8 } from 'fflate';
import { createFakeMediaServices } from './mediaServices.fake';

it('shares a printed file under the name that it was moved to', async () => {
  const { fileSystem, printing, sharing } = createFakeMediaServices();

  const uri = await fileSystem.moveToTemporary(await printing.printToPdf('🌙'), 'Nächte 1.pdf');
  await sharing.shareFile(uri, { mimeType: 'application/pdf', title: 'Teilen' });

  expect(sharing.sharedFiles.map(({ name, bytes }) => [name, strFromU8(bytes)])).toEqual([
    ['Nächte 1.pdf', '🌙'],
  ]);
});

it('reads back written chunks', () => {
  const { fileSystem } = createFakeMediaServices();

  const writer = fileSystem.openTemporaryWriter('a.zip');
  writer.write(Uint8Array.of(1, 2));
  writer.write(Uint8Array.of(3));
  writer.close();

  expect([...fileSystem.openReader(writer.uri).read(1, 10)]).toEqual([2, 3]);
});

it('stores only the readable photos within the limit', async () => {
  const { photos } = createFakeMediaServices();
  Object.assign(photos, { selectionCount: 5, unreadableCount: 1 });

  expect(await photos.pick('library', 3)).toMatchObject({ skippedCount: 2, failedCount: 1 });
  expect(photos.getStoredIds()).toHaveLength(2);
});

it('gives each sample photo its own bytes', async () => {
  const { photos } = createFakeMediaServices();

  const first = await photos.readBytes(photos.createSamplePhoto().id, 'full');
  const second = await photos.readBytes(photos.createSamplePhoto().id, 'full');

  expect(first).not.toEqual(second);
});
