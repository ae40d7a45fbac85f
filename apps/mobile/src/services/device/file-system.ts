import type { Directory, File } from 'expo-file-system';

export function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}
