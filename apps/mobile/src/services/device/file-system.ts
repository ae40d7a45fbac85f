import { type Directory, File, Paths } from 'expo-file-system';

export function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export async function moveToDocumentPath(file: File, path: string): Promise<void> {
  const destination = new File(Paths.document, path);
  createParentDirectory(destination);
  await file.move(destination, { overwrite: true });
}
