import { getThemeArt } from '@/constants/theme-art';
import type { Theme } from '@/constants/themes';
import { useThemeColors } from '@/hooks/use-colors';

interface ThemeIconProps {
  theme: Theme;
  size?: number;
  color?: string;
}

export function ThemeIcon({ theme, size = 14, color }: ThemeIconProps) {
  const { themeText } = useThemeColors(theme);
  const art = getThemeArt(theme);
  return <art.icon size={size} color={color ?? themeText} />;
}
