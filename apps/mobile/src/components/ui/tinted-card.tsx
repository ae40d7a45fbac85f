import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { useThemeColors } from '@/hooks/use-colors';

import { PressableScale } from './pressable-scale';
import { Text } from './text';

interface TintedCardProps extends Pick<ViewProps, 'style' | 'testID' | 'aria-label'> {
  theme: Theme;
  overline: string;
  title: string;
  description: string;
  /** An avatar of 50 points or a cover of 40. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the card one button, so `trailing` must then not be a control. */
  onPress?: () => void;
}

/** A course, a sample or an edited request, on a tint of its theme. */
export function TintedCard({
  theme,
  overline,
  title,
  description,
  leading,
  trailing,
  onPress,
  style,
  ...viewProps
}: TintedCardProps) {
  const { themeSurface, themeText } = useThemeColors(theme);
  const cardProps = { ...viewProps, style: [styles.card, { backgroundColor: themeSurface }, style] };
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="overline" style={{ color: themeText }}>
          {overline}
        </Text>
        <Text variant="headline" numberOfLines={2} align="left">
          {title}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {description}
        </Text>
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View {...cardProps}>{content}</View>;
  return (
    <PressableScale {...cardProps} onPress={onPress}>
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.md,
    borderRadius: RADII.card,
  },
  text: { flex: 1 },
});
