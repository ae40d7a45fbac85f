import type { AssetStore } from './asset-store';
import type { DocumentPicker } from './document-picker';
import type { FileStore } from './file-store';
import type { ImageEncoder } from './image-encoder';
import type { KeyValueStore } from './key-value-store';
import type { Notifications } from './notifications';
import type { PhotoPicker } from './photo-picker';
import type { ProviderNotice } from './provider-notice';
import type { Sharing } from './sharing';
import type { SpeechEngine } from './speech-engine';
import type { SystemMonitor } from './system-monitor';

export type ComputeSha256 = (bytes: Uint8Array<ArrayBuffer>) => Promise<ArrayBuffer>;

/** The configuration and platform services that an entry point passes to `startApp`. */
export interface Services {
  apiUrl: string;
  supportEmail: string | null;
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  assetStore: AssetStore;
  imageEncoder: ImageEncoder;
  documentPicker: DocumentPicker;
  photoPicker: PhotoPicker;
  speechEngine: SpeechEngine;
  systemMonitor: SystemMonitor;
  sharing: Sharing;
  notifications: Notifications;
  /** Deletes the copies of displayed images that the image component keeps on disk. */
  clearImageCache: () => Promise<unknown>;
  /** Opens the app's page in the phone's settings, where a refused permission can be granted. */
  openAppSettings: () => Promise<void>;
  /** For an entry point whose server can run without OpenAI. */
  loadProviderNotice?: () => Promise<ProviderNotice | null>;
  createUuid: () => string;
  computeSha256: ComputeSha256;
}
