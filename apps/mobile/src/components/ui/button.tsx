import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { getHitSlop, RADII, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { applyAlpha } from '@/lib/theme-colors';

import { getButtonAppearance, type ButtonVariant } from './button-appearance';
import { PressableScale, type PressableScaleProps } from './pressable-scale';
import { Spinner } from './progress-ring';
import { Text, TextSpan } from './text';

const BUTTON_SIZES = {
  large: { minHeight: 52, paddingHorizontal: 24, iconSize: 20, textVariant: 'button' },
  dialog: { minHeight: 48, paddingHorizontal: 8, iconSize: 18, textVariant: 'headline' },
  medium: { minHeight: 44, paddingHorizontal: 16, iconSize: 18, textVariant: 'label' },
  small: { minHeight: 36, paddingHorizontal: 14, iconSize: 16, textVariant: 'label' },
} as const;

export interface ButtonProps extends Omit<PressableScaleProps, 'children'> {
  label: string;
  /** Dimmer text after the label. */
  suffix?: string;
  variant?: ButtonVariant;
  size?: keyof typeof BUTTON_SIZES;
  icon?: LucideIcon;
  /** Defaults to the label's color. */
  iconColor?: string;
  iconPosition?: 'leading' | 'trailing';
  isIconFilled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  suffix,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  iconColor,
  iconPosition = 'leading',
  isIconFilled = false,
  isLoading = false,
  disabled,
  style,
  ...pressableProps
}: ButtonProps) {
  const colors = useColors();
  const { isLargeText } = usePageMetrics();
  const { containerStyle, contentColor } = getButtonAppearance(variant, Boolean(disabled), colors);
  const { minHeight, paddingHorizontal, iconSize, textVariant } = BUTTON_SIZES[size];
  const labelColor = colors[contentColor];
  const flexDirection = iconPosition === 'leading' ? 'row' : 'row-reverse';
  const isInBar = variant === 'floating';
  // To stay on one line, a large label takes the width of the icon and of some padding.
  const isLabelLarge = isLargeText && !isInBar;

  return (
    <PressableScale
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      hitSlop={getHitSlop(minHeight)}
      {...pressableProps}
      style={[
        styles.button,
        { minHeight, paddingHorizontal, flexDirection },
        isLabelLarge && styles.largeLabelPadding,
        containerStyle,
        style,
      ]}
    >
      {isLoading && <Spinner size={iconSize} color={labelColor} />}
      {!isLoading && !isLabelLarge && Icon && (
        <View>
          <Icon
            size={iconSize}
            color={iconColor ?? labelColor}
            fill={isIconFilled ? (iconColor ?? labelColor) : 'none'}
          />
        </View>
      )}
      <Text
        variant={textVariant}
        color={contentColor}
        align="center"
        maxFontSizeMultiplier={isInBar ? MAX_BAR_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
        {suffix ? (
          <TextSpan
            style={[styles.suffix, { color: applyAlpha(labelColor, 0.72) }]}
          >{`  ${suffix}`}</TextSpan>
        ) : null}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
  },
  largeLabelPadding: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  label: { flexShrink: 1 },
  suffix: { fontSize: 15, fontWeight: '500' },
});
