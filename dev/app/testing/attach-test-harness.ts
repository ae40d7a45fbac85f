import type { Services } from '@/services/services';

import { createFakeNotifications } from './fake-notifications';
import { createFakeSpeechEngine } from './fake-speech-engine';
import { createFakeSystemMonitor } from './fake-system-monitor';
import { simulateFontScale } from './font-scale';
import { injectStorageFaults } from './storage-faults';
import type { SharedItems } from './test-harness';
import { createBrowserDocumentPicker } from '../browser/browser-document-picker';
import type { BrowserServices } from '../browser/browser-services';

/** Returns `services` unchanged unless a test has set `window.testHarness`. */
export function attachTestHarness(services: BrowserServices): Services {
  const harness = window.testHarness;
  if (!harness) {
    return services;
  }

  if (harness.options.fontScale) simulateFontScale(harness.options.fontScale);
  const stores = injectStorageFaults(services, harness.options);
  const speech = createFakeSpeechEngine(harness.options);
  const notifications = createFakeNotifications();
  const sharedItems: SharedItems = { pdfs: [], textFiles: [], emails: [] };
  harness.controls = {
    keyValueStore: services.keyValueStore,
    fileStore: services.fileStore,
    speech,
    sharedItems,
    notifications,
  };

  return {
    ...services,
    ...stores,
    apiUrl: harness.options.apiUrl,
    documentPicker: createBrowserDocumentPicker(stores.fileStore),
    photoPicker: {
      ...services.photoPicker,
      requestCameraPermission: async () => !harness.options.isCameraDenied,
    },
    speechEngine: speech,
    notifications,
    systemMonitor: createFakeSystemMonitor(harness.options),
    sharing: {
      ...services.sharing,
      sharePdf: async (pdf) => void sharedItems.pdfs.push(pdf),
      shareTextFile: async (file) => void sharedItems.textFiles.push(file),
      composeEmail: async (email) => void sharedItems.emails.push(email),
    },
  };
}
