import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { deleteIfExists, ensureDirectory } from './deviceFiles';
import { assertPlainFileName } from './fileNames';

/** Its calls block the JavaScript thread: keep chunks small and yield between them. */
export interface FileWriter {
  uri: string;
  write(chunk: Uint8Array): void;
  close(): void;
}

/** Its calls block the JavaScript thread: keep chunks small and yield between them. */
export interface FileReader {
  size: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  read(offset: number, length: number): Uint8Array;
  close(): void;
}

export interface PickedFile {
  /** A temporary copy. The user's own file is never changed. */
  uri: string;
  name: string;
}

/** A `fileName` is a plain name without a path. It replaces a temporary file of the same name. */
export interface FileSystem {
  /** Writes UTF-8 and returns the URI. */
  writeTemporaryText(fileName: string, text: string): Promise<string>;
  openTemporaryWriter(fileName: string): FileWriter;
  /** Gives a printed or captured file the name that the share sheet shows. Returns the new URI. */
  moveToTemporary(sourceUri: string, fileName: string): Promise<string>;
  /** Does nothing for a missing file. */
  deleteFile(uri: string): Promise<void>;
  clearTemporaryFiles(): Promise<void>;
  openReader(uri: string): FileReader;
  /** Offers files of every type, since a renamed backup has any. Returns null when cancelled. */
  pickFile(): Promise<PickedFile | null>;
  readAssetAsBase64(assetId: number): Promise<string>;
}

const PICKED_FILE_NAME = 'picked-file';

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'temporary');
}

function prepareTemporaryFile(fileName: string): File {
  assertPlainFileName(fileName);
  const directory = getTemporaryDirectory();
  // The system may empty the cache at any time.
  ensureDirectory(directory);
  return new File(directory, fileName);
}

async function moveToTemporary(sourceUri: string, fileName: string): Promise<string> {
  const destination = prepareTemporaryFile(fileName);
  await new File(sourceUri).move(destination, { overwrite: true });
  return destination.uri;
}

export function createDeviceFileSystem(): FileSystem {
  return {
    async writeTemporaryText(fileName, text) {
      const file = prepareTemporaryFile(fileName);
      file.write(text);
      return file.uri;
    },

    openTemporaryWriter(fileName) {
      const file = prepareTemporaryFile(fileName);
      file.create({ overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return {
        uri: file.uri,
        write: (chunk) => handle.writeBytes(chunk),
        close: () => handle.close(),
      };
    },

    moveToTemporary,

    async deleteFile(uri) {
      deleteIfExists(new File(uri));
    },

    async clearTemporaryFiles() {
      deleteIfExists(getTemporaryDirectory());
    },

    openReader(uri) {
      const file = new File(uri);
      const handle = file.open(FileMode.ReadOnly);
      return {
        size: file.size,
        read(offset, length) {
          handle.offset = offset;
          return handle.readBytes(length);
        },
        close: () => handle.close(),
      };
    },

    async pickFile() {
      // A document provider may serve a stream; only a local copy allows random access.
      const result = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = result.assets?.[0];
      if (!asset) return null;
      return { uri: await moveToTemporary(asset.uri, PICKED_FILE_NAME), name: asset.name };
    },

    async readAssetAsBase64(assetId) {
      // In an Android release build, fromModule marks an image as downloaded although its URI is
      // only a resource name. A new Asset lacks that mark, so the resource is copied to a file.
      const { localUri } = await new Asset(Asset.fromModule(assetId)).downloadAsync();
      if (localUri === null) throw new Error(`Asset ${assetId} has no localUri after download.`);
      return new File(localUri).base64();
    },
  };
}
