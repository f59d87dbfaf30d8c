import { Inflate, ZipPassThrough } from 'fflate';
import type { FileReader } from '../../services/fileSystem';
import { BackupError } from './backupError';
import { readDataOffset, readExactly, type ZipEntry } from './zipDirectory';

const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;
/** Deflate expands by about 1,000 at most, so this bounds the output of one step. */
const INFLATE_CHUNK_SIZE = 16 * 1024;

/** fflate exposes its CRC-32 only through an entry that is being written. */
function computeCrc(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => undefined;
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

function inflateEntry(compressed: Uint8Array, entry: ZipEntry): Uint8Array {
  const bytes = new Uint8Array(entry.size);
  let size = 0;
  const stream = new Inflate((chunk) => {
    // Throws as soon as the data is larger than the entry declares.
    bytes.set(chunk, size);
    size += chunk.length;
  });
  try {
    for (let start = 0; start < compressed.length; start += INFLATE_CHUNK_SIZE) {
      const end = start + INFLATE_CHUNK_SIZE;
      stream.push(compressed.subarray(start, end), end >= compressed.length);
    }
  } catch (error) {
    throw new BackupError('damaged', `Entry "${entry.path}" does not inflate: ${String(error)}`);
  }
  return bytes.subarray(0, size);
}

/** Returns the unpacked bytes, verified against the entry's size and CRC. */
export function readZipEntry(reader: FileReader, entry: ZipEntry): Uint8Array {
  if (entry.isEncrypted || ![STORE_METHOD, DEFLATE_METHOD].includes(entry.method)) {
    throw new BackupError(
      'unsupported',
      `Entry "${entry.path}" has method ${entry.method} and isEncrypted ${entry.isEncrypted}`,
    );
  }
  const data = readExactly(reader, readDataOffset(reader, entry), entry.compressedSize);
  const bytes = entry.method === DEFLATE_METHOD ? inflateEntry(data, entry) : data;
  if (bytes.length !== entry.size || computeCrc(bytes) !== entry.crc) {
    throw new BackupError('damaged', `Entry "${entry.path}" does not match its size or CRC`);
  }
  return bytes;
}
