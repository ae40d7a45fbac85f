import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import { BricolageGrotesque_800ExtraBold } from '@expo-google-fonts/bricolage-grotesque/800ExtraBold';
import { ShantellSans_500Medium } from '@expo-google-fonts/shantell-sans/500Medium';
import { ShantellSans_600SemiBold } from '@expo-google-fonts/shantell-sans/600SemiBold';
import { ShantellSans_800ExtraBold } from '@expo-google-fonts/shantell-sans/800ExtraBold';

import { FONT_FAMILIES } from './typography';

export const FONT_SOURCES = {
  [FONT_FAMILIES.headingBold]: BricolageGrotesque_700Bold,
  [FONT_FAMILIES.headingExtraBold]: BricolageGrotesque_800ExtraBold,
  [FONT_FAMILIES.comicMedium]: ShantellSans_500Medium,
  [FONT_FAMILIES.comicSemiBold]: ShantellSans_600SemiBold,
  [FONT_FAMILIES.comicExtraBold]: ShantellSans_800ExtraBold,
};
