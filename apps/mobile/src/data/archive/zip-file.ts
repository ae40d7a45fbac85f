import { toBase64 } from '@exodus/bytes/base64.js';
import { Zip, ZipPassThrough } from 'fflate';
// fflate's Unzip is not used: it takes an entry's bytes for headers, and corrupts data without an error.
import { unzipRaw, type ZipEntry } from 'unzipit';

import { AppError } from '@/data/errors/app-error';
import type { ComputeSha256 } from '@/services/services';

const MAX_ENTRY_COUNT = 50_000;
/** Also limits the central directory. */
const MAX_ENTRY_BYTES = 8 * 1024 * 1024;
const STORED_METHOD = 0;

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

/** Writes uncompressed entries, one at a time. It refuses what `openZipReader` would refuse. */
export function createZipWriter(
  writeBytes: (bytes: Uint8Array) => Promise<void>,
  computeSha256: ComputeSha256,
) {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  // The earliest ZIP date, in local time, so that equal entries give equal bytes in every time zone.
  const mtime = new Date(1980, 0, 1);
  let entryCount = 0;

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await writeBytes(chunk);
  }

  async function writeEntry(name: string, bytes: Uint8Array): Promise<void> {
    entryCount += 1;
    validateLimit('entryCount', entryCount, MAX_ENTRY_COUNT);
    validateLimit('entryBytes', bytes.length, MAX_ENTRY_BYTES);
    const entry = new ZipPassThrough(name);
    entry.mtime = mtime;
    entry.comment = await computeChecksum(bytes, computeSha256);
    zip.add(entry);
    entry.push(bytes, true);
    await flushChunks();
  }

  function finishZip(): Promise<void> {
    zip.end();
    return flushChunks();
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
