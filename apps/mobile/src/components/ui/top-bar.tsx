import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, PAGE_MARGIN, SPACING, TOP_BAR_HEIGHT } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { usePageMetrics } from '@/hooks/use-page-metrics';

import { IconButton } from './icon-button';
import { Text } from './text';

const BACK_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
  collapse: { icon: ChevronDown, label: 'Close' },
};

const TITLE_PROPS = { align: 'center', numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;

interface TopBarProps extends PropsWithChildren {
  onBack: () => void;
  backVariant?: keyof typeof BACK_BUTTONS;
  title?: string;
  titleVariant?: 'headline' | 'title2';
  subtitle?: string;
  trailing?: ReactNode;
}

/** The header of a stack screen. `children` go between the buttons, for a custom title. */
export function TopBar({
  onBack,
  backVariant = 'back',
  title,
  titleVariant = 'headline',
  subtitle,
  trailing,
  children,
}: TopBarProps) {
  const { isLargeText } = usePageMetrics();
  // An empty slot centers the title, but a large title needs its width.
  const hasTrailingSlot = Boolean(trailing) || !isLargeText;

  return (
    <View style={styles.bar}>
      <IconButton {...BACK_BUTTONS[backVariant]} onPress={onBack} />
      <View style={styles.title}>
        {title ? (
          <Text {...TITLE_PROPS} variant={titleVariant} role="heading">
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text {...TITLE_PROPS} variant="footnote" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {hasTrailingSlot && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    zIndex: 1,
    minHeight: TOP_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: PAGE_MARGIN,
  },
  title: { flex: 1, paddingVertical: SPACING.xs },
  trailing: { minWidth: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
