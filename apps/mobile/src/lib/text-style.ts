import { I18nManager, type TextStyle, type ViewStyle } from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';
import { LETTERING_SHADOW_RATIO, NON_LATIN_LINE_HEIGHT_RATIO } from '@/constants/typography';

import { getTextDirection } from './text';

export function getDirectionStyle(text: string): TextStyle | undefined {
  if (getTextDirection(text) === 'ltr') return undefined;
  return {
    writingDirection: 'rtl',
    // React Native swaps 'left' and 'right' in a right-to-left layout.
    textAlign: I18nManager.isRTL ? 'left' : 'right',
    // Letter spacing disconnects Arabic letters.
    letterSpacing: 0,
  };
}

/** Returns the style of a row whose first child is on the side where `text` starts. */
export function getRowDirectionStyle(text: string): ViewStyle {
  const isRightToLeft = getTextDirection(text) === 'rtl';
  return { flexDirection: isRightToLeft && !I18nManager.isRTL ? 'row-reverse' : 'row' };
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
