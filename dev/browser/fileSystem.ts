import { Asset } from 'expo-asset';
import { encodeBase64 } from '../base64';
import { createFakeFileSystem, type FakeFileSystem } from '../fileSystem.fake';
import type { MemoryFiles } from '../memoryFiles';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function readBytes(source: File | Response): Promise<Uint8Array> {
  return new Uint8Array(await source.arrayBuffer());
}

/** Picks through the browser's file chooser and reads the real assets. */
export function createBrowserFileSystem(files: MemoryFiles): FakeFileSystem {
  const fake = createFakeFileSystem(files);
  const { pickFile } = fake;

  fake.pickFile = async () => {
    const file = await chooseFile();
    fake.fileToPick = file ? { name: file.name, bytes: await readBytes(file) } : null;
    return pickFile();
  };

  fake.readAssetAsBase64 = async (assetId) => {
    const response = await fetch(Asset.fromModule(assetId).uri);
    if (!response.ok) throw new Error(`${response.url} returned status ${response.status}.`);
    return encodeBase64(await readBytes(response));
  };

  return fake;
}
