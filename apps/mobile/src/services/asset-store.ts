import type { Sample } from '@/constants/samples';
import type { ThemeImageName } from '@/constants/theme-art';
import type { Theme } from '@/constants/themes';
import type { FontFamily } from '@/constants/typography';

/** Files that ship with the app, outside its JavaScript bundle. */
export interface AssetStore {
  readFontBase64(fontFamily: FontFamily): Promise<string>;
  readThemeImageBase64(theme: Theme, imageName: ThemeImageName): Promise<string>;
  readSampleArchive(sample: Sample): Promise<Uint8Array>;
}
