import { createHash } from 'node:crypto';

import { unzipSync } from 'fflate';

import type { Manifest } from '@/data/archive/archive-format';
import { type ArchiveWriter, startArchive } from '@/data/archive/archive-writer';
import { createZipWriter } from '@/data/archive/zip-file';

export async function computeSha256(bytes: Uint8Array): Promise<ArrayBuffer> {
  return new Uint8Array(createHash('sha256').update(bytes).digest()).buffer;
}

/** Builds a .panelwise file in memory. */
export async function createArchiveBytes(
  manifest: Omit<Manifest, 'lessons'>,
  writeEntries: (writer: ArchiveWriter) => Promise<void>,
): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  const writer = await startArchive(async (chunk) => void chunks.push(chunk), computeSha256);
  await writeEntries(writer);
  await writer.finishArchive(manifest);
  return Buffer.concat(chunks);
}

export function readJsonEntry(archive: Uint8Array, entryName: string) {
  return JSON.parse(Buffer.from(unzipSync(archive)[entryName]!).toString());
}

/** Returns `archive` with changed JSON entries and valid checksums. */
export async function editJsonEntries(archive: Uint8Array, editText: (text: string, name: string) => string) {
  const chunks: Uint8Array[] = [];
  const zip = createZipWriter(async (chunk) => void chunks.push(chunk), computeSha256);
  for (const [name, bytes] of Object.entries(unzipSync(archive))) {
    const isJson = name.endsWith('.json');
    await zip.writeEntry(name, isJson ? Buffer.from(editText(Buffer.from(bytes).toString(), name)) : bytes);
  }
  await zip.finishZip();
  return Buffer.concat(chunks);
}

/** Inverts the first byte of the first entry whose name matches `namePattern`. */
export function corruptEntry(archive: Uint8Array, namePattern: RegExp): Uint8Array {
  const name = Object.keys(unzipSync(archive)).find((entryName) => namePattern.test(entryName))!;
  const offset = Buffer.from(archive).indexOf(name) + name.length;
  return archive.with(offset, ~archive[offset]!);
}
