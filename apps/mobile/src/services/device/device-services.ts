import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { Linking } from 'react-native';

import type { Services } from '../services';
import { deviceAssetStore } from './device-asset-store';
import { deviceDocumentPicker } from './device-document-picker';
import { deviceFileStore } from './device-file-store';
import { deviceImageEncoder } from './device-image-encoder';
import { deviceKeyValueStore } from './device-key-value-store';
import { deviceNotifications } from './device-notifications';
import { devicePhotoPicker } from './device-photo-picker';
import { deviceSharing } from './device-sharing';
import { createDeviceSpeechEngine } from './device-speech-engine';
import { deviceSystemMonitor } from './device-system-monitor';

export function createDeviceServices(settings: Pick<Services, 'apiUrl' | 'supportEmail'>): Services {
  return {
    ...settings,
    keyValueStore: deviceKeyValueStore,
    fileStore: deviceFileStore,
    assetStore: deviceAssetStore,
    imageEncoder: deviceImageEncoder,
    documentPicker: deviceDocumentPicker,
    photoPicker: devicePhotoPicker,
    speechEngine: createDeviceSpeechEngine(),
    systemMonitor: deviceSystemMonitor,
    sharing: deviceSharing,
    notifications: deviceNotifications,
    clearImageCache: () => Image.clearDiskCache(),
    openAppSettings: () => Linking.openSettings(),
    createUuid: randomUUID,
    computeSha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
  };
}
