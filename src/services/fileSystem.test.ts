import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { createDeviceFileSystem } from './fileSystem';

jest.mock('expo-document-picker');

const fileSystem = createDeviceFileSystem();

function createCacheFile(name: string, content: string | Uint8Array): string {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

afterEach(async () => {
  jest.restoreAllMocks();
  await fileSystem.clearTemporaryFiles();
});

describe('temporary files', () => {
  it('stores text as UTF-8 under its name', async () => {
    const file = new File(await fileSystem.writeTemporaryText('Zwölf Nächte.txt', 'Traum 🌙'));

    expect([file.name, await file.text()]).toEqual(['Zwölf Nächte.txt', 'Traum 🌙']);
  });

  it.each(['', '..', '../a.txt', 'a/b.txt', 'a\\b.txt'])('refuses the name "%s"', async (name) => {
    await expect(fileSystem.writeTemporaryText(name, 'text')).rejects.toThrow('fileName');
  });

  it('writes chunks in order over an earlier, longer file', async () => {
    await fileSystem.writeTemporaryText('backup.zip', 'earlier content');

    const writer = fileSystem.openTemporaryWriter('backup.zip');
    writer.write(Uint8Array.of(1, 2));
    writer.write(Uint8Array.of(3));
    writer.close();

    expect([...(await new File(writer.uri).bytes())]).toEqual([1, 2, 3]);
  });

  it('moves a file over an earlier one of the same name', async () => {
    await fileSystem.writeTemporaryText('nights.pdf', 'old');
    const sourceUri = createCacheFile('printed.pdf', 'new');

    const uri = await fileSystem.moveToTemporary(sourceUri, 'nights.pdf');

    expect(await new File(uri).text()).toBe('new');
    expect(new File(sourceUri).exists).toBe(false);
  });

  it('deletes a file, and ignores it once it is missing', async () => {
    const uri = await fileSystem.writeTemporaryText('a.txt', 'text');

    await fileSystem.deleteFile(uri);
    await fileSystem.deleteFile(uri);

    expect(new File(uri).exists).toBe(false);
  });

  it('clears only its own part of the cache', async () => {
    const temporaryUri = await fileSystem.writeTemporaryText('a.txt', 'text');
    const otherUri = createCacheFile('other.txt', 'text');

    await fileSystem.clearTemporaryFiles();

    expect(new File(temporaryUri).exists).toBe(false);
    expect(new File(otherUri).exists).toBe(true);
  });
});

describe('openReader', () => {
  const openReader = () =>
    fileSystem.openReader(createCacheFile('bytes', Uint8Array.of(0, 1, 2, 3, 4)));

  it('reports the size', () => {
    expect(openReader().size).toBe(5);
  });

  it('reads ranges in any order', () => {
    const reader = openReader();

    expect([...reader.read(3, 2), ...reader.read(0, 2)]).toEqual([3, 4, 0, 1]);
  });

  it('stops at the end of the file', () => {
    expect([...openReader().read(4, 10)]).toEqual([4]);
  });
});

describe('pickFile', () => {
  it('returns null when cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await fileSystem.pickFile()).toBeNull();
  });

  it("moves the picker's copy to the temporary files, whatever its name", async () => {
    const uri = createCacheFile('picker-copy', 'content');
    const assets = [{ uri, name: '../a.zip', lastModified: 0 }];
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

    expect(await fileSystem.pickFile()).toEqual({
      uri: new File(Paths.cache, 'temporary', 'picked-file').uri,
      name: '../a.zip',
    });
    expect(new File(uri).exists).toBe(false);
  });
});

describe('readAssetAsBase64', () => {
  it('reads an image that an Android release build holds as a resource', async () => {
    const resource = new Asset({ name: 'night', type: 'webp', uri: 'assets_night' });
    Object.assign(resource, { localUri: resource.uri, downloaded: true });
    jest.spyOn(Asset, 'fromModule').mockReturnValue(resource);
    jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function (this: Asset) {
      if (!this.downloaded) this.localUri = createCacheFile(this.uri, 'image');
      return this;
    });

    expect(await fileSystem.readAssetAsBase64(1)).toBe(btoa('image'));
  });
});
