import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { createDevicePhotos, type PhotoSource } from './photos';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

interface Size {
  width: number;
  height: number;
}

const LANDSCAPE = { width: 4000, height: 3000 };
const picker = jest.mocked(ImagePicker);
const photos = createDevicePhotos();
let cacheFileCount = 0;
let openContextCount = 0;
let maxOpenContextCount = 0;

/** An image file is the JSON of its properties; any other content cannot be decoded. */
function createCacheFile(content: object | string): string {
  const file = new File(Paths.cache, `image-${cacheFileCount++}`);
  file.write(typeof content === 'string' ? content : JSON.stringify(content));
  return file.uri;
}

function createContext(uri: string) {
  let targetSize: Size | undefined;
  maxOpenContextCount = Math.max(maxOpenContextCount, ++openContextCount);
  return {
    resize: (size: Size) => (targetSize = size),
    release: () => openContextCount--,
    async renderAsync() {
      const { width, height }: Size = targetSize ?? (await new File(uri).json());
      const saveAsync = async ({ format }: { format: string }) => {
        return { uri: createCacheFile({ width, height, format }), width, height };
      };
      return { width, height, saveAsync, release: jest.fn() };
    },
  };
}

function setPermission(granted: boolean) {
  const response = { granted } as ImagePicker.PermissionResponse;
  picker.requestCameraPermissionsAsync.mockResolvedValue(response);
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue(response);
}

async function pickImages(images: (object | string)[], limit = 4, source: PhotoSource = 'library') {
  const assets = images.map((image) => ({ uri: createCacheFile(image), width: 0, height: 0 }));
  const launch = source === 'camera' ? picker.launchCameraAsync : picker.launchImageLibraryAsync;
  launch.mockResolvedValue({ canceled: false, assets });
  const result = await photos.pick(source, limit);
  if (result.status !== 'picked') throw new Error(`Unexpected status "${result.status}".`);
  return { ...result, ids: result.photos.map(({ id }) => id) };
}

async function importImage(image: object): Promise<string> {
  const [id] = (await pickImages([image])).ids;
  if (!id) throw new Error('The image was not imported.');
  return id;
}

function listPhotoFileNames(): string[] {
  const directory = new Directory(Paths.document, 'photos');
  return directory.exists ? directory.list().map(({ name }) => name) : [];
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
  (ImageManipulator.manipulate as jest.Mock).mockImplementation(createContext);
  maxOpenContextCount = 0;
  setPermission(true);
  jest.replaceProperty(Platform, 'OS', 'android');
});

afterEach(() => jest.useRealTimers());

describe('pick', () => {
  it.each(['library', 'camera'] as const)('opens no %s without permission', async (source) => {
    setPermission(false);

    expect(await photos.pick(source, 4)).toEqual({ status: 'denied' });
    expect(picker.launchImageLibraryAsync).not.toHaveBeenCalled();
    expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it('reports a cancelled picker', async () => {
    picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photos.pick('library', 4)).toEqual({ status: 'cancelled' });
  });

  it('settles on iOS only after the picker has been dismissed', async () => {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', 'ios');
    picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    const onSettled = jest.fn();

    void photos.pick('library', 4).then(onSettled);

    await jest.advanceTimersByTimeAsync(500);
    expect(onSettled).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(500);
    expect(onSettled).toHaveBeenCalledWith({ status: 'cancelled' });
  });

  it('takes a camera photo without asking for the library', async () => {
    expect((await pickImages([LANDSCAPE], 4, 'camera')).photos).toHaveLength(1);
    expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });

  it.each([
    [4000, 3000, 1600, 1200],
    [3000, 4000, 1200, 1600],
    [800, 600, 800, 600],
    [9000, 2, 1600, 1],
  ])('stores %i × %i as %i × %i', async (sourceWidth, sourceHeight, width, height) => {
    const result = await pickImages([{ width: sourceWidth, height: sourceHeight }]);

    expect(result.photos).toMatchObject([{ width, height }]);
  });

  it('re-encodes a small photo too, which drops its location', async () => {
    const id = await importImage({ width: 80, height: 60, location: '48N 11E' });

    const stored = await new File(photos.getUri(id, 'full')).json();
    expect(stored).toEqual({ width: 80, height: 60, format: 'jpeg' });
  });

  it('stores a thumbnail', async () => {
    const id = await importImage(LANDSCAPE);

    const stored = await new File(photos.getUri(id, 'thumbnail')).json();
    expect(stored).toMatchObject({ width: 400, height: 300 });
  });

  it('imports only the limit when the picker returns more', async () => {
    const result = await pickImages(Array(5).fill(LANDSCAPE), 1);

    expect(result).toMatchObject({ ids: [expect.any(String)], skippedCount: 4, failedCount: 0 });
    expect(listPhotoFileNames()).toHaveLength(2);
  });

  it('goes on after an image that cannot be decoded', async () => {
    const result = await pickImages(['damaged', LANDSCAPE]);

    expect(result).toMatchObject({ ids: [expect.any(String)], skippedCount: 0, failedCount: 1 });
  });

  it('leaves no copy of an imported, damaged or skipped image', async () => {
    await pickImages([LANDSCAPE, 'damaged', LANDSCAPE], 2);

    expect(Paths.cache.list()).toEqual([]);
  });

  it('leaves no file when the thumbnail cannot be stored', async () => {
    const { move } = File.prototype;
    jest
      .spyOn(File.prototype, 'move')
      .mockImplementationOnce(move)
      .mockRejectedValueOnce(new Error('disk full'));

    expect((await pickImages([LANDSCAPE])).failedCount).toBe(1);
    expect([...listPhotoFileNames(), ...Paths.cache.list()]).toEqual([]);
  });

  it('decodes one image at a time', async () => {
    await pickImages([LANDSCAPE, 'damaged', LANDSCAPE]);

    expect(maxOpenContextCount).toBe(1);
  });
});

describe('stored photos', () => {
  it('resolves a URI against the current document directory', () => {
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///moved/'));

    expect(photos.getUri('a', 'full')).toBe('file:///moved/photos/a.jpg');
  });

  it.each(['', '../a', 'a/b', 'a.thumbnail', 'a\n'])('refuses the id %j', async (id) => {
    await expect(photos.writeBytes(id, 'full', Uint8Array.of(1))).rejects.toThrow('photoId');
  });

  it('removes both files of the named photos and no others', async () => {
    const removedId = await importImage(LANDSCAPE);
    const keptId = await importImage(LANDSCAPE);

    await photos.remove(['missing', removedId]);

    expect(listPhotoFileNames().sort()).toEqual([`${keptId}.jpg`, `${keptId}.thumbnail.jpg`]);
  });

  it('reads back the bytes of the latest write', async () => {
    await photos.writeBytes('a', 'full', Uint8Array.of(9));
    await photos.writeBytes('a', 'full', Uint8Array.of(1, 2));

    expect([...(await photos.readBytes('a', 'full'))]).toEqual([1, 2]);
  });

  it('tells which variant exists', async () => {
    await photos.writeBytes('a', 'full', Uint8Array.of(1));

    expect([photos.exists('a', 'full'), photos.exists('a', 'thumbnail')]).toEqual([true, false]);
  });

  it('leaves no file when a write fails halfway', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
      this.create();
      throw new Error('disk full');
    });

    await expect(photos.writeBytes('a', 'full', Uint8Array.of(1))).rejects.toThrow('disk full');
    expect(listPhotoFileNames()).toEqual([]);
  });

  it('downscales a photo for print without leaving a file', async () => {
    const base64 = await photos.readBase64ForPrint(await importImage(LANDSCAPE));

    expect(JSON.parse(atob(base64))).toEqual({ width: 800, height: 600, format: 'jpeg' });
    expect(Paths.cache.list()).toEqual([]);
  });
});
