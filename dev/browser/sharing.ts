import type { MemoryFiles } from '../memoryFiles';
import { createFakeSharing, type FakeSharing, type SharedFile } from '../sharing.fake';

function downloadFile({ name, mimeType, bytes }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function createBrowserSharing(files: MemoryFiles): FakeSharing {
  return createFakeSharing(files, downloadFile);
}
