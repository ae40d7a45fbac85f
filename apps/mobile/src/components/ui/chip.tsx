import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { getHitSlop, RADII } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { useColors, useScheme } from '@/hooks/use-colors';
import { getThemeColors } from '@/lib/theme-colors';

import { PressableScale } from './pressable-scale';
import { Text } from './text';

const CHIP_SIZES = {
  small: { minHeight: 26, paddingHorizontal: 10 },
  large: { minHeight: 36, paddingHorizontal: 13 },
};

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  /** Without a theme the chip is neutral. */
  theme?: Theme;
  /** Fills the chip with the theme's color instead of a tint of it. */
  isSolid?: boolean;
  /** Colors the chip by its meaning instead of by a theme. */
  tone?: 'warning' | 'known' | 'again';
  size?: keyof typeof CHIP_SIZES;
  onPress?: () => void;
  disabled?: boolean;
  'aria-label'?: string;
}

function useChipColors(theme: Theme | undefined, isSolid: boolean, tone: ChipProps['tone']) {
  const colors = useColors();
  const scheme = useScheme();
  if (tone === 'warning') return { backgroundColor: colors.warningSurface, color: colors.warning };
  if (tone) return { backgroundColor: colors[`${tone}Fill`], color: colors.outline };
  if (!theme) return { backgroundColor: colors.surface, color: colors.textSecondary };
  if (isSolid) return { backgroundColor: theme.primaryColor, color: colors.textOnColor };
  const { themeSurface, themeText } = getThemeColors(theme, scheme);
  return { backgroundColor: themeSurface, color: themeText };
}

export function Chip({
  label,
  icon: Icon,
  theme,
  isSolid = false,
  tone,
  size = 'small',
  onPress,
  ...pressableProps
}: ChipProps) {
  const { backgroundColor, color } = useChipColors(theme, isSolid, tone);
  const chipStyle = [styles.chip, CHIP_SIZES[size], { backgroundColor }];
  const content = (
    <>
      {Icon && <Icon size={14} color={color} />}
      <Text variant="chipLabel" style={[styles.label, size === 'large' && styles.largeLabel, { color }]}>
        {label}
      </Text>
    </>
  );

  if (!onPress) return <View style={chipStyle}>{content}</View>;
  const hitSlop = getHitSlop(CHIP_SIZES[size].minHeight);
  return (
    <PressableScale
      {...pressableProps}
      onPress={onPress}
      hitSlop={{ top: hitSlop, bottom: hitSlop }}
      style={chipStyle}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingVertical: 3,
    maxWidth: '100%',
    borderRadius: RADII.round,
  },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 14 },
});
