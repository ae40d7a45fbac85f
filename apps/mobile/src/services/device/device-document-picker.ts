import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

import { isFileUrl } from '@/lib/file-url';

import type { DocumentPicker, PickedDocument } from '../document-picker';
import { createParentDirectory, deleteIfExists, moveToDocumentPath } from './file-system';

// On iOS, expo-document-picker copies every picked file to this cache subdirectory and never deletes it.
const PICKER_CACHE_DIRECTORY = 'DocumentPicker';

/** iOS copies each incoming file to this directory, and never deletes it. */
function deleteInboxFiles(): void {
  const inbox = new Directory(Paths.document, 'Inbox');
  if (inbox.exists) inbox.list().forEach(deleteIfExists);
}

function createDocument(name: string, cachedFile: File): PickedDocument {
  // The size that the picker reports can be null on Android and 0 on iOS.
  return { name, sizeBytes: cachedFile.size, moveToPath: (path) => moveToDocumentPath(cachedFile, path) };
}

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // Android's picker would copy on the main thread, to a directory that Expo Go does not let the app read.
    const copyToCacheDirectory = Platform.OS !== 'android';
    // A provider derives the type from the name, so a filter would hide a PDF that has no extension.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory });
    if (!assets?.[0]) return null;

    const { name, uri } = assets[0];
    if (copyToCacheDirectory) return createDocument(name, new File(uri));
    const cachedFile = new File(Paths.cache, PICKER_CACHE_DIRECTORY, 'document');
    createParentDirectory(cachedFile);
    await new File(uri).copy(cachedFile, { overwrite: true });
    return createDocument(name, cachedFile);
  },

  async takeIncomingDocument() {
    const url = getLinkingURL();
    if (url === null || !isFileUrl(url)) return null;
    clearInitialURL();

    // A content URI does not hold the file's name, but a copy into an empty directory receives it.
    const directory = new Directory(Paths.cache, PICKER_CACHE_DIRECTORY, 'incoming');
    deleteIfExists(directory);
    directory.create({ intermediates: true });
    await new File(url).copy(directory).finally(deleteInboxFiles);
    const [cachedFile] = directory.list();
    if (!(cachedFile instanceof File)) throw new Error(`url=${url} is not a file`);
    return createDocument(cachedFile.name, cachedFile);
  },

  clearCache: async () => deleteIfExists(new Directory(Paths.cache, PICKER_CACHE_DIRECTORY)),
};
