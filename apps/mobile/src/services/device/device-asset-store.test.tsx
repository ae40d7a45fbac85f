import type { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import { FONT_FAMILIES } from '@/constants/typography';

import { deviceAssetStore } from './device-asset-store';

const mockDownloadAsset = jest.fn<Promise<Pick<Asset, 'name' | 'localUri'>>, []>();

jest.mock('expo-asset', () => ({ Asset: { fromModule: () => ({ downloadAsync: mockDownloadAsset }) } }));

async function mockAssetFile(text: string) {
  const file = new File(Paths.cache, 'asset');
  await file.write(text);
  mockDownloadAsset.mockResolvedValue({ name: 'asset', localUri: file.uri });
}

it('reads a font as base64', async () => {
  await mockAssetFile('font');

  expect(await deviceAssetStore.readFontBase64(FONT_FAMILIES.comicMedium)).toBe(btoa('font'));
});

it('names an asset that has no local file', async () => {
  mockDownloadAsset.mockResolvedValue({ name: 'font', localUri: null });

  await expect(deviceAssetStore.readFontBase64(FONT_FAMILIES.comicMedium)).rejects.toThrow('name=font');
});
