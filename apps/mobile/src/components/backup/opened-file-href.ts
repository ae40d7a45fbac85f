import type { Href } from 'expo-router';

import type { OpenedFile } from '@/data/archive/file-importer';

/** A backup is previewed in a sheet over Settings. */
export function getOpenedFileHref(file: OpenedFile): Href {
  return file.type === 'backup' ? '/settings' : '/import';
}
