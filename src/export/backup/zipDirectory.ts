import { strFromU8 } from 'fflate';
import type { FileReader } from '../../services/fileSystem';
import { BackupError } from './backupError';

// The record layouts are those of PKWARE's APPNOTE.TXT, section 4.3. fflate reads a central
// directory only from an archive that is wholly in memory.

export interface ZipEntry {
  /** With forward slashes, decoded as Latin-1: the app's own names are ASCII. */
  path: string;
  isEncrypted: boolean;
  method: number;
  crc: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
}

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_END_RECORD = { signature: 0x06064b50, size: 56 };
const EXTRA_FIELD_HEADER_SIZE = 4;
const ZIP64_FIELD_ID = 1;
const ZIP64_VALUE_NAMES = ['size', 'compressedSize', 'headerOffset'] as const;
/** In a 32-bit field, it says that the value is in a ZIP64 record. */
const ZIP64_MARKER = 0xffffffff;
const MAX_COMMENT_SIZE = 0xffff;
/** Holds the largest backup together with the metadata files that macOS adds. */
const MAX_DIRECTORY_SIZE = 24_000_000;

export function readExactly(reader: FileReader, offset: number, length: number): Uint8Array {
  if (offset < 0 || offset + length > reader.size) {
    throw new BackupError('damaged', `${length} bytes at offset ${offset} lie outside the file`);
  }
  return length === 0 ? new Uint8Array() : reader.read(offset, length);
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function assertSignature(view: DataView, offset: number, signature: number): void {
  if (view.getUint32(offset, true) !== signature) {
    throw new BackupError('damaged', `Expected the signature 0x${signature.toString(16)}`);
  }
}

function readRecord(reader: FileReader, offset: number, record: typeof END_RECORD): DataView {
  const view = createView(readExactly(reader, offset, record.size));
  assertSignature(view, 0, record.signature);
  return view;
}

function findEndRecordOffset(reader: FileReader): number {
  const tailOffset = Math.max(0, reader.size - END_RECORD.size - MAX_COMMENT_SIZE);
  const tail = createView(readExactly(reader, tailOffset, reader.size - tailOffset));
  for (let offset = tail.byteLength - END_RECORD.size; offset >= 0; offset -= 1) {
    if (tail.getUint32(offset, true) === END_RECORD.signature) return tailOffset + offset;
  }
  const startsAsZip =
    reader.size >= 4 && createView(reader.read(0, 4)).getUint32(0, true) === LOCAL_HEADER.signature;
  throw new BackupError(startsAsZip ? 'truncated' : 'foreign', 'The ZIP end record is missing');
}

function locateDirectory(reader: FileReader): { offset: number; size: number } {
  const endOffset = findEndRecordOffset(reader);
  const end = readRecord(reader, endOffset, END_RECORD);
  const [size, offset] = [end.getUint32(12, true), end.getUint32(16, true)];
  if (size !== ZIP64_MARKER && offset !== ZIP64_MARKER) return { size, offset };
  const locator = readRecord(reader, endOffset - ZIP64_LOCATOR.size, ZIP64_LOCATOR);
  const zip64End = readRecord(reader, readUint64(locator, 8), ZIP64_END_RECORD);
  return { size: readUint64(zip64End, 40), offset: readUint64(zip64End, 48) };
}

function findZip64ValueOffset(extraFields: DataView): number {
  let offset = 0;
  while (extraFields.getUint16(offset, true) !== ZIP64_FIELD_ID) {
    offset += EXTRA_FIELD_HEADER_SIZE + extraFields.getUint16(offset + 2, true);
  }
  return offset + EXTRA_FIELD_HEADER_SIZE;
}

/** Replaces each marked value of `entry` with its value from the ZIP64 field in `extraFields`. */
function applyZip64Field(entry: ZipEntry, extraFields: DataView): void {
  const markedNames = ZIP64_VALUE_NAMES.filter((name) => entry[name] === ZIP64_MARKER);
  markedNames.forEach((name, index) => {
    entry[name] = readUint64(extraFields, findZip64ValueOffset(extraFields) + 8 * index);
  });
}

/** Goes by the directory's size, since some programs let the 16-bit entry count overflow. */
function parseDirectory(bytes: Uint8Array): ZipEntry[] {
  const view = createView(bytes);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    assertSignature(view, offset, DIRECTORY_HEADER.signature);
    const nameOffset = offset + DIRECTORY_HEADER.size;
    const extraOffset = nameOffset + view.getUint16(offset + 28, true);
    const commentOffset = extraOffset + view.getUint16(offset + 30, true);
    const entry: ZipEntry = {
      path: strFromU8(bytes.subarray(nameOffset, extraOffset), true).replaceAll('\\', '/'),
      isEncrypted: (view.getUint16(offset + 8, true) & 1) === 1,
      method: view.getUint16(offset + 10, true),
      crc: view.getUint32(offset + 16, true),
      compressedSize: view.getUint32(offset + 20, true),
      size: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    };
    applyZip64Field(entry, createView(bytes.subarray(extraOffset, commentOffset)));
    entries.push(entry);
    offset = commentOffset + view.getUint16(offset + 32, true);
  }
  return entries;
}

/** Lists the entries without reading any of them. */
export function readZipDirectory(reader: FileReader): ZipEntry[] {
  const { offset, size } = locateDirectory(reader);
  if (size > MAX_DIRECTORY_SIZE && size <= reader.size) {
    throw new BackupError('tooLarge', `Directory size ${size} exceeds ${MAX_DIRECTORY_SIZE}`);
  }
  const bytes = readExactly(reader, offset, size);
  try {
    return parseDirectory(bytes);
  } catch (error) {
    throw new BackupError('damaged', `The central directory is malformed: ${String(error)}`);
  }
}

/** Where the entry's data starts. Its local header may differ in size from the central one. */
export function readDataOffset(reader: FileReader, { headerOffset }: ZipEntry): number {
  const header = readRecord(reader, headerOffset, LOCAL_HEADER);
  return headerOffset + LOCAL_HEADER.size + header.getUint16(26, true) + header.getUint16(28, true);
}
