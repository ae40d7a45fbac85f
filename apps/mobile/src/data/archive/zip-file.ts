import { toBase64 } from '@exodus/bytes/base64.js';
import { zipSync } from 'fflate';
// fflate's Unzip is not used: it takes an entry's bytes for headers, and corrupts data without an error.
import { unzipRaw, type ZipEntry } from 'unzipit';

import { AppError } from '@/data/errors/app-error';
import type { ComputeSha256 } from '@/services/services';

const MAX_ENTRY_COUNT = 50_000;
/** Also limits the central directory. */
const MAX_ENTRY_BYTES = 8 * 1024 * 1024;
/** Offsets in a ZIP have 32 bits. */
const MAX_ZIP_BYTES = 2 ** 32 - 1;
const STORED_METHOD = 0;
/** The byte index, in a directory record, of its entry's offset. */
const ENTRY_OFFSET_INDEX = 42;
const END_RECORD = {
  sizeBytes: 22,
  signature: 0x06054b50,
  diskEntryCountIndex: 8,
  totalEntryCountIndex: 10,
  directorySizeIndex: 12,
  directoryOffsetIndex: 16,
};

/** A file that is read in parts. */
export interface ByteSource {
  sizeBytes: number;
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

export function createByteSource(bytes: Uint8Array): ByteSource {
  return {
    sizeBytes: bytes.length,
    readRange: async (offset, length) => bytes.slice(offset, offset + length),
  };
}

export function validateLimit(name: string, value: number, limit: number): void {
  if (value > limit) throw new AppError('data_corrupt', `${name}=${value} exceeds limit=${limit}`);
}

/** unzipit neither checks nor exposes the CRC, so each entry has this checksum as its comment. */
async function computeChecksum(bytes: Uint8Array, computeSha256: ComputeSha256): Promise<string> {
  return toBase64(new Uint8Array(await computeSha256(new Uint8Array(bytes))));
}

/** Builds the record that ends a ZIP and locates its central directory. */
function createEndRecord(entryCount: number, directoryOffset: number, directoryBytes: number): Uint8Array {
  const record = new DataView(new ArrayBuffer(END_RECORD.sizeBytes));
  record.setUint32(0, END_RECORD.signature, true);
  record.setUint16(END_RECORD.diskEntryCountIndex, entryCount, true);
  record.setUint16(END_RECORD.totalEntryCountIndex, entryCount, true);
  record.setUint32(END_RECORD.directorySizeIndex, directoryBytes, true);
  record.setUint32(END_RECORD.directoryOffsetIndex, directoryOffset, true);
  return new Uint8Array(record.buffer);
}

/** Splits a ZIP of one entry into that entry and its directory record, which is moved to `entryOffset`. */
function splitZip(zip: Uint8Array, entryOffset: number) {
  const endRecord = new DataView(zip.slice(-END_RECORD.sizeBytes).buffer);
  const directoryOffset = endRecord.getUint32(END_RECORD.directoryOffsetIndex, true);
  const directoryRecord = zip.slice(directoryOffset, -END_RECORD.sizeBytes);
  new DataView(directoryRecord.buffer).setUint32(ENTRY_OFFSET_INDEX, entryOffset, true);
  return { entry: zip.slice(0, directoryOffset), directoryRecord };
}

/**
 * Writes uncompressed entries, one at a time. It refuses what `openZipReader` would refuse.
 * fflate's streaming `Zip` retains 1.5 KB per entry, so this joins ZIPs of one entry instead.
 */
export function createZipWriter(
  writeBytes: (bytes: Uint8Array) => Promise<void>,
  computeSha256: ComputeSha256,
) {
  const directoryRecords: Uint8Array[] = [];
  // The earliest ZIP date, in local time, so that equal entries give equal bytes in every time zone.
  const mtime = new Date(1980, 0, 1);
  let offset = 0;

  async function appendBytes(bytes: Uint8Array): Promise<void> {
    offset += bytes.length;
    validateLimit('zipBytes', offset, MAX_ZIP_BYTES);
    await writeBytes(bytes);
  }

  async function writeEntry(name: string, bytes: Uint8Array): Promise<void> {
    validateLimit('entryCount', directoryRecords.length + 1, MAX_ENTRY_COUNT);
    validateLimit('entryBytes', bytes.length, MAX_ENTRY_BYTES);
    const comment = await computeChecksum(bytes, computeSha256);
    const { entry, directoryRecord } = splitZip(
      zipSync({ [name]: bytes }, { level: 0, mtime, comment }),
      offset,
    );
    directoryRecords.push(directoryRecord);
    await appendBytes(entry);
  }

  async function finishZip(): Promise<void> {
    const directoryOffset = offset;
    for (const record of directoryRecords) await appendBytes(record);
    await appendBytes(createEndRecord(directoryRecords.length, directoryOffset, offset - directoryOffset));
  }

  return { writeEntry, finishZip };
}

/** A failed read keeps its code. unzipit's own errors mean that the ZIP is invalid. */
function rethrowZipError(cause: unknown): never {
  throw cause instanceof AppError ? cause : new AppError('data_corrupt', 'invalid ZIP structure', { cause });
}

/** Nothing is inflated, so no entry can expand in memory. */
function isUncompressed(entry: ZipEntry): boolean {
  return 'compressionMethod' in entry && entry.compressionMethod === STORED_METHOD;
}

/** Reads an untrusted ZIP. Invalid data rejects with `data_corrupt`. */
export async function openZipReader(source: ByteSource, computeSha256: ComputeSha256) {
  const { entries } = await unzipRaw({
    getLength: async () => source.sizeBytes,
    async read(offset, length) {
      validateLimit('length', length, MAX_ENTRY_BYTES);
      validateLimit('endOffset', offset + length, source.sizeBytes);
      return source.readRange(offset, length);
    },
  }).catch(rethrowZipError);
  validateLimit('entryCount', entries.length, MAX_ENTRY_COUNT);
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));

  async function readEntry(name: string): Promise<Uint8Array> {
    const entry = entriesByName.get(name);
    if (!entry || !isUncompressed(entry)) {
      throw new AppError('data_corrupt', `no uncompressed entry has name=${name}`);
    }
    const bytes = new Uint8Array(await entry.arrayBuffer().catch(rethrowZipError));
    if ((await computeChecksum(bytes, computeSha256)) !== entry.comment) {
      throw new AppError('data_corrupt', `entry name=${name} does not match its checksum`);
    }
    return bytes;
  }

  return { readEntry };
}
