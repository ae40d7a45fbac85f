import type { FontFamily } from '@/constants/typography';

/** Files that ship with the app, outside its JavaScript bundle. */
export interface AssetStore {
  readFontBase64(fontFamily: FontFamily): Promise<string>;
  readLicensesJson(): Promise<string>;
}
