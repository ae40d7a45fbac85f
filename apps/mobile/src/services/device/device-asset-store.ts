import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { FONT_SOURCES } from '@/constants/fonts';
import { getThemeArt } from '@/constants/theme-art';

import type { AssetStore } from '../asset-store';

/** In a release build, downloadAsync() reads from the app package and uses no network. */
async function getAssetFile(moduleId: number): Promise<File> {
  const { name, localUri } = await Asset.fromModule(moduleId).downloadAsync();
  if (!localUri) throw new Error(`asset name=${name} has no localUri`);
  return new File(localUri);
}

export const deviceAssetStore: AssetStore = {
  readFontBase64: async (fontFamily) => (await getAssetFile(FONT_SOURCES[fontFamily])).base64(),
  readThemeImageBase64: async (theme, imageName) =>
    (await getAssetFile(getThemeArt(theme)[imageName])).base64(),
  readSampleArchive: async (sample) => (await getAssetFile(sample.archiveSource)).bytes(),
};
