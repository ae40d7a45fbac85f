import type { ViewStyle } from 'react-native';

import type { Colors, ColorToken } from '@/constants/colors';
import { getFloatingStyle } from '@/constants/shadows';
import { applyAlpha } from '@/lib/theme-colors';

export type ButtonVariant =
  | 'primary'
  | 'tonal'
  | 'tonalDestructive'
  | 'inset'
  | 'floating'
  | 'plain'
  | 'onColor'
  | 'overlay'
  | 'destructive'
  | 'known'
  | 'again'
  | 'hint';

interface ButtonAppearance {
  containerStyle?: ViewStyle;
  contentColor: ColorToken;
}

export function getButtonAppearance(
  variant: ButtonVariant,
  isDisabled: boolean,
  colors: Colors,
): ButtonAppearance {
  const createFilled = (fill: ColorToken, contentColor: ColorToken): ButtonAppearance => ({
    containerStyle: { backgroundColor: colors[fill] },
    contentColor,
  });
  const createOutlined = (fill: ColorToken): ButtonAppearance => ({
    containerStyle: { backgroundColor: colors[fill], borderWidth: 2, borderColor: colors.outline },
    contentColor: 'outline',
  });

  if (variant === 'plain') return { contentColor: isDisabled ? 'borderStrong' : 'textPrimary' };
  if (isDisabled) return createFilled('surface', 'borderStrong');

  switch (variant) {
    case 'primary':
      return createFilled('textPrimary', 'textInverse');
    case 'tonal':
      return createFilled('surface', 'textPrimary');
    case 'tonalDestructive':
      return createFilled('surface', 'danger');
    case 'inset':
      return createFilled('surfaceInset', 'textPrimary');
    case 'onColor':
      return createFilled('textOnColor', 'outline');
    case 'overlay':
      return {
        containerStyle: {
          backgroundColor: applyAlpha(colors.outline, 0.75),
          borderWidth: 1,
          borderColor: applyAlpha(colors.textOnColor, 0.6),
        },
        contentColor: 'textOnColor',
      };
    case 'destructive':
      return createFilled('destructiveFill', 'textOnColor');
    case 'floating':
      return { containerStyle: getFloatingStyle(colors), contentColor: 'textPrimary' };
    case 'known':
      return createOutlined('knownFill');
    case 'again':
      return createOutlined('againFill');
    case 'hint':
      return createOutlined('captionFill');
  }
}
