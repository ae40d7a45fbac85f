import { createContext, use } from 'react';

import { PAGE_COLORS, type Colors, type ColorScheme } from '@/constants/colors';
import type { Theme } from '@/constants/themes';
import { getThemeColors, type ThemeColors } from '@/lib/theme-colors';

export const AppearanceContext = createContext<ColorScheme>('light');
export const PaletteContext = createContext(PAGE_COLORS);

export function useScheme(): ColorScheme {
  return use(AppearanceContext);
}

export function useColors(): Colors {
  const scheme = useScheme();
  return use(PaletteContext)[scheme];
}

export function useThemeColors(theme: Theme): ThemeColors {
  return getThemeColors(theme, useScheme());
}
