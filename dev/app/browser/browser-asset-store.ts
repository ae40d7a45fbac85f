import { Asset } from 'expo-asset';

import { FONT_SOURCES } from '@/constants/fonts';
import { getThemeArt } from '@/constants/theme-art';
import type { AssetStore } from '@/services/asset-store';

function fetchAsset(moduleId: number): Promise<Response> {
  return fetch(Asset.fromModule(moduleId).uri);
}

async function fetchAssetBase64(moduleId: number): Promise<string> {
  const response = await fetchAsset(moduleId);
  return (await response.bytes()).toBase64();
}

export const browserAssetStore: AssetStore = {
  readFontBase64: (fontFamily) => fetchAssetBase64(FONT_SOURCES[fontFamily]),
  readThemeImageBase64: (theme, imageName) => fetchAssetBase64(getThemeArt(theme)[imageName]),
  readSampleArchive: async (sample) => (await fetchAsset(sample.archiveSource)).bytes(),
};
