/**
 * Reads a ZIP file through its central directory, one entry at a time. fflate's own readers do not
 * fit: `unzipSync` needs the whole file in memory, and the streaming `Unzip` finds the end of an
 * entry by searching for header signatures, which also occur by chance inside photos.
 */
import { buf as computeCrc32 } from 'crc-32';
import { Inflate, strFromU8 } from 'fflate';

import { ImportError } from './importError';

/** Random access to a file that may be larger than memory. */
export interface ByteSource {
  size: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Uint8Array<ArrayBuffer>;
}

export interface ZipEntry {
  name: string;
  isDeflated: boolean;
  crc32: number;
  packedSize: number;
  size: number;
  headerOffset: number;
}

/** Signatures and fixed sizes from sections 4.3.7, 4.3.12 and 4.3.16 of PKWARE's APPNOTE. */
const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const DIRECTORY_END = { signature: 0x06054b50, size: 22 };
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 16 * 1024 * 1024;
const DEFLATE_METHOD = 8;
/** Deflate expands at most 1,032 times, so one chunk unpacks to at most 17 MB. */
const INFLATE_CHUNK_BYTES = 16 * 1024;

function toView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function readExactly(source: ByteSource, offset: number, length: number): Uint8Array<ArrayBuffer> {
  if (offset + length > source.size) throw new ImportError('archive_damaged');
  return source.readBytes(offset, length);
}

export function isZipArchive(source: ByteSource): boolean {
  if (source.size < LOCAL_HEADER.size) return false;
  return toView(source.readBytes(0, 4)).getUint32(0, true) === LOCAL_HEADER.signature;
}

function readDirectory(source: ByteSource): Uint8Array {
  const tailLength = Math.min(source.size, DIRECTORY_END.size + MAX_COMMENT_BYTES);
  const tail = toView(source.readBytes(source.size - tailLength, tailLength));
  for (let offset = tailLength - DIRECTORY_END.size; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) !== DIRECTORY_END.signature) continue;
    const directorySize = tail.getUint32(offset + 12, true);
    if (directorySize > MAX_DIRECTORY_BYTES) throw new ImportError('archive_too_large');
    return readExactly(source, tail.getUint32(offset + 16, true), directorySize);
  }
  throw new ImportError('archive_damaged');
}

export function listZipEntries(source: ByteSource): ZipEntry[] {
  const directory = readDirectory(source);
  const view = toView(directory);
  const entries: ZipEntry[] = [];
  let offset = 0;
  while (offset + DIRECTORY_HEADER.size <= directory.length) {
    if (view.getUint32(offset, true) !== DIRECTORY_HEADER.signature) {
      throw new ImportError('archive_damaged');
    }
    const nameStart = offset + DIRECTORY_HEADER.size;
    const nameEnd = nameStart + view.getUint16(offset + 28, true);
    const extraLength = view.getUint16(offset + 30, true);
    const commentLength = view.getUint16(offset + 32, true);
    entries.push({
      name: strFromU8(directory.subarray(nameStart, nameEnd)),
      isDeflated: view.getUint16(offset + 10, true) === DEFLATE_METHOD,
      crc32: view.getInt32(offset + 16, true),
      packedSize: view.getUint32(offset + 20, true),
      size: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    });
    offset = nameEnd + extraLength + commentLength;
  }
  return entries;
}

/** Stops as soon as the data outgrows `size`, so that a false size cannot exhaust memory. */
function inflateBytes(packed: Uint8Array, size: number): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(size);
  let length = 0;
  const inflater = new Inflate((chunk) => {
    // Throws a RangeError past the end of `bytes`.
    bytes.set(chunk, length);
    length += chunk.length;
  });
  try {
    for (let start = 0; start < packed.length; start += INFLATE_CHUNK_BYTES) {
      const end = start + INFLATE_CHUNK_BYTES;
      inflater.push(packed.subarray(start, end), end >= packed.length);
    }
  } catch {
    throw new ImportError('archive_damaged');
  }
  return bytes;
}

export function readZipEntry(
  source: ByteSource,
  entry: ZipEntry,
  maxBytes: number,
): Uint8Array<ArrayBuffer> {
  if (Math.max(entry.size, entry.packedSize) > maxBytes) throw new ImportError('archive_too_large');
  const header = toView(readExactly(source, entry.headerOffset, LOCAL_HEADER.size));
  const nameAndExtraLength = header.getUint16(26, true) + header.getUint16(28, true);
  const dataOffset = entry.headerOffset + LOCAL_HEADER.size + nameAndExtraLength;
  const packed = readExactly(source, dataOffset, entry.packedSize);
  const bytes = entry.isDeflated ? inflateBytes(packed, entry.size) : packed;
  if (computeCrc32(bytes) !== entry.crc32) throw new ImportError('archive_damaged');
  return bytes;
}
