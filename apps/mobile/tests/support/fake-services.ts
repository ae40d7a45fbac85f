import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import type { AssetStore } from '@/services/asset-store';
import type { DocumentPicker } from '@/services/document-picker';
import type { ImageEncoder } from '@/services/image-encoder';
import type { PhotoPicker } from '@/services/photo-picker';
import type { Services } from '@/services/services';
import type { Sharing } from '@/services/sharing';

import { computeSha256 } from './archive-bytes';
import type { FakeDisk } from './fake-disk';
import { createFakeSpeechEngine } from './fake-speech-engine';
import { createFakeSystemMonitor } from './fake-system-monitor';
import { createFakeNotifications } from '../../../../dev/app/testing/fake-notifications';

const PICKER_CACHE_PATH = 'picker-cache/document';

function createFakeDocumentPicker({ fileStore }: FakeDisk) {
  let nextDocument: { name: string; bytes: Uint8Array } | null = null;

  async function takeDocument() {
    if (!nextDocument) return null;
    const { name, bytes } = nextDocument;
    nextDocument = null;
    await fileStore.writeBytes(PICKER_CACHE_PATH, bytes);
    return {
      name,
      sizeBytes: bytes.length,
      moveToPath: (path: string) => fileStore.moveFile(PICKER_CACHE_PATH, path),
    };
  }

  const picker: DocumentPicker = {
    pickDocument: takeDocument,
    takeIncomingDocument: takeDocument,
    clearCache: () => fileStore.deletePath(PICKER_CACHE_PATH),
  };

  function setNextDocument(name: string, content: string | Uint8Array): void {
    nextDocument = { name, bytes: new Uint8Array(Buffer.from(content)) };
  }

  return { ...picker, setNextDocument };
}

function createFakePhotoPicker(): jest.Mocked<PhotoPicker> {
  return {
    requestCameraPermission: jest.fn().mockResolvedValue(true),
    takePhoto: jest.fn().mockResolvedValue(null),
    pickPhotos: jest.fn().mockResolvedValue([]),
    getPendingPhotos: jest.fn().mockResolvedValue([]),
    clearCache: jest.fn().mockResolvedValue(undefined),
  };
}

function createFakeAssetStore(): jest.Mocked<AssetStore> {
  return {
    readFontBase64: jest.fn(async (fontFamily) => btoa(fontFamily)),
    readThemeImageBase64: jest.fn(async (theme, imageName) => btoa(`${theme.id}/${imageName}`)),
    readSampleArchive: jest.fn(
      async ({ name }) => new Uint8Array(readFileSync(require.resolve(`@assets/samples/${name}.zip`))),
    ),
  };
}

/** The content of each encoded image is the URI of its original. */
function createFakeImageEncoder(): jest.Mocked<ImageEncoder> {
  return {
    encodeWebp: jest.fn(async (uri, _options) => new Uint8Array(Buffer.from(uri))),
    encodeJpegBase64: jest.fn(async (uri) => btoa(uri)),
  };
}

function createFakeSharing(): jest.Mocked<Sharing> {
  return {
    sharePdf: jest.fn().mockResolvedValue(undefined),
    shareArchive: jest.fn().mockResolvedValue(undefined),
    shareTextFile: jest.fn().mockResolvedValue(undefined),
    clearCache: jest.fn().mockResolvedValue(undefined),
    composeEmail: jest.fn().mockResolvedValue(undefined),
  };
}

export function createFakeServices(disk: FakeDisk, supportEmail: string | null) {
  return {
    apiUrl: 'http://127.0.0.1',
    supportEmail,
    keyValueStore: disk.keyValueStore,
    fileStore: disk.fileStore,
    assetStore: createFakeAssetStore(),
    imageEncoder: createFakeImageEncoder(),
    documentPicker: createFakeDocumentPicker(disk),
    photoPicker: createFakePhotoPicker(),
    speechEngine: createFakeSpeechEngine(),
    systemMonitor: createFakeSystemMonitor(),
    sharing: createFakeSharing(),
    notifications: createFakeNotifications(),
    clearImageCache: jest.fn().mockResolvedValue(true),
    openAppSettings: jest.fn().mockResolvedValue(undefined),
    loadProviderNotice: jest.fn().mockResolvedValue(null),
    createUuid: () => randomUUID(),
    computeSha256,
  } satisfies Services;
}
