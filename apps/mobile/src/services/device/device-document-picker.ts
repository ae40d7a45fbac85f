import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { DocumentPicker, PickedDocument } from '../document-picker';
import { createParentDirectory, deleteIfExists } from './file-system';

const SELECTABLE_MIME_TYPES = [
  'application/pdf',
  'application/vnd.openxmlformats-officedocument.presentationml.presentation',
  'text/*',
  // Many document providers report Markdown as octet-stream, so the caller decides by extension.
  'application/octet-stream',
];
// expo-document-picker copies every picked file to this cache subdirectory and never deletes it.
const PICKER_CACHE_DIRECTORY = 'DocumentPicker';

async function openPicker(): Promise<PickedDocument | null> {
  const { assets } = await getDocumentAsync({ type: SELECTABLE_MIME_TYPES, copyToCacheDirectory: true });
  const asset = assets?.[0];
  if (!asset) {
    return null;
  }

  const cachedFile = new File(asset.uri);
  return {
    name: asset.name,
    // asset.size can be null on Android and 0 on iOS.
    sizeBytes: cachedFile.size,
    async moveToPath(path) {
      const destination = new File(Paths.document, path);
      createParentDirectory(destination);
      await cachedFile.move(destination, { overwrite: true });
    },
  };
}

export function createDeviceDocumentPicker(): DocumentPicker {
  let isOpen = false;

  return {
    async pickDocument() {
      // The native module throws on a second call while the picker is open.
      if (isOpen) {
        return null;
      }
      isOpen = true;
      try {
        return await openPicker();
      } finally {
        isOpen = false;
      }
    },

    clearCache: async () => deleteIfExists(new Directory(Paths.cache, PICKER_CACHE_DIRECTORY)),
  };
}
