import { strToU8 } from 'fflate';
import { assertPlainFileName } from '../src/services/fileNames';
import type { FileSystem } from '../src/services/fileSystem';
import { readMemoryFile, type MemoryFiles } from './memoryFiles';
import { SAMPLE_JPEG_BASE64 } from './sampleJpeg';

export interface FakeFileSystem extends FileSystem {
  files: MemoryFiles;
  /** What the user picks. Null cancels the picker. */
  fileToPick: { name: string; bytes: Uint8Array } | null;
  /** Makes every write fail, as a full disk does. */
  shouldFail: boolean;
  /** Readers and writers that have not been closed. */
  openHandleCount: number;
}

const TEMPORARY_DIRECTORY_URI = 'memory:///cache/temporary/';

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createFakeFileSystem(files: MemoryFiles = new Map()): FakeFileSystem {
  function assertWritable(): void {
    if (fake.shouldFail) throw new Error('The write failed because shouldFail is true.');
  }

  function writeTemporaryFile(fileName: string, bytes: Uint8Array): string {
    assertPlainFileName(fileName);
    assertWritable();
    const uri = TEMPORARY_DIRECTORY_URI + encodeURIComponent(fileName);
    files.set(uri, bytes);
    return uri;
  }

  const fake: FakeFileSystem = {
    files,
    fileToPick: null,
    shouldFail: false,
    openHandleCount: 0,

    writeTemporaryText: async (fileName, text) => writeTemporaryFile(fileName, strToU8(text)),

    openTemporaryWriter(fileName) {
      const uri = writeTemporaryFile(fileName, new Uint8Array());
      const chunks: Uint8Array[] = [];
      fake.openHandleCount += 1;
      return {
        uri,
        write(chunk) {
          assertWritable();
          chunks.push(chunk.slice());
        },
        close() {
          fake.openHandleCount -= 1;
          if (files.has(uri)) files.set(uri, concatenateChunks(chunks));
        },
      };
    },

    async moveToTemporary(sourceUri, fileName) {
      const uri = writeTemporaryFile(fileName, readMemoryFile(files, sourceUri));
      files.delete(sourceUri);
      return uri;
    },

    async deleteFile(uri) {
      files.delete(uri);
    },

    async clearTemporaryFiles() {
      for (const uri of files.keys()) {
        if (uri.startsWith(TEMPORARY_DIRECTORY_URI)) files.delete(uri);
      }
    },

    openReader(uri) {
      const bytes = readMemoryFile(files, uri);
      fake.openHandleCount += 1;
      return {
        size: bytes.length,
        read: (offset, length) => bytes.slice(offset, offset + length),
        close() {
          fake.openHandleCount -= 1;
        },
      };
    },

    async pickFile() {
      if (!fake.fileToPick) return null;
      const { name, bytes } = fake.fileToPick;
      return { uri: writeTemporaryFile('picked-file', bytes), name };
    },

    readAssetAsBase64: async () => SAMPLE_JPEG_BASE64,
  };
  return fake;
}
