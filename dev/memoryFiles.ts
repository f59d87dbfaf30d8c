/** File contents by URI. The fakes that exchange files share one instance. */
export type MemoryFiles = Map<string, Uint8Array>;

let createdFileCount = 0;

export function readMemoryFile(files: MemoryFiles, uri: string): Uint8Array {
  const bytes = files.get(uri);
  if (!bytes) throw new Error(`No file exists at uri "${uri}".`);
  return bytes;
}

/** Stores `bytes` under a generated name, as the printer and the view capture do. */
export function addMemoryFile(files: MemoryFiles, extension: string, bytes: Uint8Array): string {
  createdFileCount += 1;
  const uri = `memory:///cache/${createdFileCount}.${extension}`;
  files.set(uri, bytes);
  return uri;
}
