import { Asset } from 'expo-asset';

import { FONT_SOURCES } from '@/constants/fonts';
import { LICENSES_SOURCE } from '@/constants/licenses';
import type { AssetStore } from '@/services/asset-store';

function fetchAsset(moduleId: number): Promise<Response> {
  return fetch(Asset.fromModule(moduleId).uri);
}

export const browserAssetStore: AssetStore = {
  async readFontBase64(fontFamily) {
    const response = await fetchAsset(FONT_SOURCES[fontFamily]);
    return (await response.bytes()).toBase64();
  },

  readLicensesJson: async () => (await fetchAsset(LICENSES_SOURCE)).text(),
};
