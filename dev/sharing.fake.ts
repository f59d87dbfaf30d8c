import type { ShareOptions, Sharing } from '../src/services/sharing';
import { readMemoryFile, type MemoryFiles } from './memoryFiles';

export interface SharedFile extends ShareOptions {
  name: string;
  bytes: Uint8Array;
}

export interface FakeSharing extends Sharing {
  sharedFiles: SharedFile[];
  shouldFail: boolean;
}

export function createFakeSharing(
  files: MemoryFiles,
  onShare?: (file: SharedFile) => void,
): FakeSharing {
  const fake: FakeSharing = {
    sharedFiles: [],
    shouldFail: false,

    async shareFile(uri, options) {
      if (fake.shouldFail) throw new Error('shareFile failed because shouldFail is true.');
      const name = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
      const file = { ...options, name, bytes: readMemoryFile(files, uri) };
      fake.sharedFiles.push(file);
      onShare?.(file);
    },
  };
  return fake;
}
