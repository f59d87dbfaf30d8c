import { createSequence } from '../../domain/arrays';
import { loadPrintPhotos, MAX_LARGE_PHOTO_COUNT, PHOTO_SIZE_BUDGET } from './loadPdfAssets';

const OPTIONS = { signal: new AbortController().signal, onProgress: () => undefined };

function createPhotoIds(photoCount: number) {
  return createSequence(photoCount).map(String);
}

function createPhotoReader() {
  return {
    readBase64ForPrint: jest.fn(async (photoId: string) => `large-${photoId}`),
    readBytes: jest.fn(async () => Uint8Array.of(0xff, 0xd8, 0xff)),
  };
}

test('reads a few photos at print size', async () => {
  const photos = await loadPrintPhotos(createPhotoReader(), ['1'], OPTIONS);

  expect(photos).toEqual({ size: 'large', base64ById: new Map([['1', 'large-1']]) });
});

test('reads many photos from their thumbnails', async () => {
  const reader = createPhotoReader();

  const photos = await loadPrintPhotos(reader, createPhotoIds(MAX_LARGE_PHOTO_COUNT + 1), OPTIONS);

  expect(reader.readBytes).toHaveBeenCalledWith('1', 'thumbnail');
  expect([...photos.base64ById.values()]).toEqual(Array(MAX_LARGE_PHOTO_COUNT + 1).fill('/9j/'));
});

test('keeps no photo beyond the size budget', async () => {
  const reader = createPhotoReader();
  reader.readBase64ForPrint.mockResolvedValue('A'.repeat(PHOTO_SIZE_BUDGET / 4));

  const photos = await loadPrintPhotos(reader, createPhotoIds(10), OPTIONS);

  expect(photos.base64ById.size).toBe(4);
});

test('skips an unreadable photo', async () => {
  const reader = createPhotoReader();
  reader.readBase64ForPrint.mockRejectedValueOnce(new Error('The file is missing.'));

  const photos = await loadPrintPhotos(reader, createPhotoIds(2), OPTIONS);

  expect([...photos.base64ById.keys()]).toEqual(['2']);
});

test('stops reading once the signal is aborted', async () => {
  const reader = createPhotoReader();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(loadPrintPhotos(reader, createPhotoIds(5), options)).rejects.toThrow('aborted');
  expect(reader.readBase64ForPrint).toHaveBeenCalledTimes(1);
});
