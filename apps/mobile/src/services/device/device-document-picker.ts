import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../document-picker';
import { createParentDirectory, deleteIfExists, moveToDocumentPath } from './file-system';

// On iOS, expo-document-picker copies every picked file to this cache subdirectory and never deletes it.
const PICKER_CACHE_DIRECTORY = 'DocumentPicker';

/** Returns the picked document's name and its copy in `PICKER_CACHE_DIRECTORY`. */
async function pickIntoCache(): Promise<{ name: string; cachedFile: File } | null> {
  // Android's picker would copy on the main thread, to a directory that Expo Go does not let the app read.
  const copyToCacheDirectory = Platform.OS !== 'android';
  // A provider derives the type from the name, so a filter would hide a PDF that has no extension.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory });
  if (!assets?.[0]) return null;

  const { name, uri } = assets[0];
  if (copyToCacheDirectory) return { name, cachedFile: new File(uri) };
  const cachedFile = new File(Paths.cache, PICKER_CACHE_DIRECTORY, 'document');
  createParentDirectory(cachedFile);
  await new File(uri).copy(cachedFile, { overwrite: true });
  return { name, cachedFile };
}

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const document = await pickIntoCache();
    if (!document) return null;
    return {
      name: document.name,
      // The size that the picker reports can be null on Android and 0 on iOS.
      sizeBytes: document.cachedFile.size,
      moveToPath: (path) => moveToDocumentPath(document.cachedFile, path),
    };
  },

  clearCache: async () => deleteIfExists(new Directory(Paths.cache, PICKER_CACHE_DIRECTORY)),
};
