import { colord } from 'colord';

import type { ColorScheme } from '@/constants/colors';
import type { Theme } from '@/constants/themes';

const BLACK = '#000000';
const WHITE = '#FFFFFF';
const DARK_TEXT_MIN_CHANNEL = 140;
const DARK_TEXT_MAX_CHANNEL = 240;

export interface ThemeColors {
  themeColor: string;
  themeTint: string;
  themeText: string;
  /** For story content, whose paper is light in both schemes. */
  themeTextOnLight: string;
  themeSurface: string;
  themeGradient: string;
  themeShadow: string;
}

export function applyAlpha(color: string, alpha: number): string {
  return colord(color).alpha(alpha).toRgbString();
}

// colord's mix plugin interpolates in CIELAB, which shifts the hue of saturated blues and purples.
function blendColors(foreground: string, background: string, opacity: number): string {
  const top = colord(foreground).toRgb();
  const bottom = colord(background).toRgb();
  const blendChannel = (channel: 'r' | 'g' | 'b') => top[channel] * opacity + bottom[channel] * (1 - opacity);
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') }).toHex();
}

function rescaleChannels(color: string): string {
  const { r, g, b } = colord(color).toRgb();
  const minChannel = Math.min(r, g, b);
  const scale = (DARK_TEXT_MAX_CHANNEL - DARK_TEXT_MIN_CHANNEL) / (Math.max(r, g, b) - minChannel);
  const rescaleChannel = (value: number) => DARK_TEXT_MIN_CHANNEL + (value - minChannel) * scale;
  return colord({ r: rescaleChannel(r), g: rescaleChannel(g), b: rescaleChannel(b) }).toHex();
}

export function getThemeColors({ primaryColor, tintColor }: Theme, scheme: ColorScheme): ThemeColors {
  const isDark = scheme === 'dark';
  const themeTextOnLight = blendColors(BLACK, primaryColor, 0.2);
  return {
    themeColor: primaryColor,
    themeTint: tintColor,
    themeText: isDark ? rescaleChannels(primaryColor) : themeTextOnLight,
    themeTextOnLight,
    themeSurface: isDark ? blendColors(primaryColor, BLACK, 0.26) : blendColors(primaryColor, WHITE, 0.1),
    themeGradient: isDark ? blendColors(primaryColor, BLACK, 0.38) : blendColors(primaryColor, WHITE, 0.16),
    themeShadow: applyAlpha(primaryColor, isDark ? 0.65 : 0.35),
  };
}
