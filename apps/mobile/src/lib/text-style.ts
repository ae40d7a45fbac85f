import {
  I18nManager,
  PixelRatio,
  StyleSheet,
  type TextProps,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';
import {
  LETTERING_SHADOW_RATIO,
  NATURAL_LINE_HEIGHT_RATIOS,
  NON_LATIN_LINE_HEIGHT_RATIO,
} from '@/constants/typography';

import { getTextDirection, type TextDirection } from './text';

const ACCENTED_CAPITAL_PATTERN = /(?![A-Z])\p{Uppercase_Letter}/u;

export function getDirectionStyle(text: string, languageTag?: string): TextStyle | undefined {
  if (getTextDirection(text, languageTag) === 'ltr') return undefined;
  return {
    writingDirection: 'rtl',
    // React Native swaps 'left' and 'right' in a right-to-left layout.
    textAlign: I18nManager.isRTL ? 'left' : 'right',
    // Letter spacing disconnects Arabic letters.
    letterSpacing: 0,
  };
}

/** Returns the style of a row whose first child is on the side where `direction` starts. */
export function getRowDirectionStyle(direction: TextDirection): ViewStyle {
  return { flexDirection: direction === 'rtl' && !I18nManager.isRTL ? 'row-reverse' : 'row' };
}

export function getSystemHeadingStyle(fontSize: number): TextStyle {
  return {
    fontFamily: 'System',
    fontWeight: '700',
    letterSpacing: 0,
    lineHeight: fontSize * NON_LATIN_LINE_HEIGHT_RATIO,
  };
}

export function getLetteringShadowStyle(fontSize: number): TextStyle {
  const offset = fontSize * LETTERING_SHADOW_RATIO;
  return {
    textShadowColor: FIXED_COLORS.outline,
    textShadowOffset: { width: offset, height: offset },
    // Android draws no shadow at radius 0.
    textShadowRadius: 0.1,
    // iOS clips the shadow to the text's frame.
    paddingRight: offset,
    paddingBottom: offset,
  };
}

/** iOS takes a tight line's missing height from the ascent, and clips a first-line É or Ñ at the view's top. */
export function getAccentPaddingStyle(text: string, style: TextProps['style']): TextStyle | undefined {
  const { fontFamily = '', fontSize = 0, lineHeight = 0 } = StyleSheet.flatten(style) ?? {};
  const missingHeight = (NATURAL_LINE_HEIGHT_RATIOS[fontFamily] ?? 0) * fontSize - lineHeight;
  if (missingHeight <= 0 || !ACCENTED_CAPITAL_PATTERN.test(text)) return undefined;
  return { paddingTop: Math.ceil(missingHeight * PixelRatio.getFontScale()) };
}
