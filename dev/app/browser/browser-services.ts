import type { Services } from '@/services/services';

import { browserAssetStore } from './browser-asset-store';
import { createBrowserDocumentPicker, openDroppedFiles } from './browser-document-picker';
import { type BrowserFileStore, createBrowserFileStore } from './browser-file-store';
import { browserImageEncoder } from './browser-image-encoder';
import { createBrowserKeyValueStore } from './browser-key-value-store';
import { createBrowserNotifications } from './browser-notifications';
import { browserPhotoPicker } from './browser-photo-picker';
import { createBrowserSharing } from './browser-sharing';
import { browserSpeechEngine } from './browser-speech-engine';
import { browserSystemMonitor } from './browser-system-monitor';

export interface BrowserServices extends Services {
  fileStore: BrowserFileStore;
}

export async function createBrowserServices(
  settings: Pick<Services, 'apiUrl' | 'supportEmail'>,
): Promise<BrowserServices> {
  const fileStore = await createBrowserFileStore();
  openDroppedFiles(fileStore);

  return {
    ...settings,
    keyValueStore: createBrowserKeyValueStore(),
    fileStore,
    assetStore: browserAssetStore,
    imageEncoder: browserImageEncoder,
    documentPicker: createBrowserDocumentPicker(fileStore),
    photoPicker: browserPhotoPicker,
    speechEngine: browserSpeechEngine,
    systemMonitor: browserSystemMonitor,
    sharing: createBrowserSharing(fileStore),
    notifications: createBrowserNotifications(),
    // The service worker serves images from IndexedDB, without a cache.
    clearImageCache: () => Promise.resolve(),
    openAppSettings: async () => alert('On a phone, this opens the settings of Panelwise.'),
    createUuid: () => crypto.randomUUID(),
    computeSha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
  };
}
