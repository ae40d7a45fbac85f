import { useState } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native';

import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { THEMES } from '@/constants/themes';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { useScrollIntoView } from '@/hooks/use-scroll-into-view';
import { playHaptic } from '@/lib/haptics';

import { ThemeCard } from './theme-card';

const COLUMN_GAP = SPACING.lg;
/** At font scale 1. A narrower card would break the longest theme name inside a word. */
const MIN_CARD_WIDTH = 120;

function getCardWidth(gridWidth: number, fontScale: number): number {
  const columnWidth = Math.floor((gridWidth - COLUMN_GAP) / 2);
  return columnWidth >= MIN_CARD_WIDTH * fontScale ? columnWidth : gridWidth;
}

interface ThemeGridProps {
  selectedThemeId: string;
  onSelect: (themeId: string) => void;
  /** Extra space after the last row, for a screen without a Footer. */
  bottomInset?: number;
}

/** All themes in two scrolling columns, or one with large text. It opens with the selected theme in view. */
export function ThemeGrid({ selectedThemeId, onSelect, bottomInset = 0 }: ThemeGridProps) {
  const { pageWidth, fontScale } = usePageMetrics();
  const cardWidth = getCardWidth(pageWidth - 2 * PAGE_MARGIN, fontScale);
  const [initialThemeId] = useState(selectedThemeId);
  const [initialCardLayout, setInitialCardLayout] = useState<LayoutRectangle | null>(null);
  const scrollViewProps = useScrollIntoView(initialCardLayout, { isAnimated: false });

  function selectTheme(themeId: string): void {
    setInitialCardLayout(null);
    playHaptic('selection');
    onSelect(themeId);
  }

  return (
    <ScrollView {...scrollViewProps} style={styles.scrollView}>
      <View role="radiogroup" aria-label="Theme" style={[styles.grid, { marginBottom: bottomInset }]}>
        {THEMES.map((theme) => (
          <ThemeCard
            key={theme.id}
            theme={theme}
            width={cardWidth}
            isSelected={theme.id === selectedThemeId}
            onPress={() => selectTheme(theme.id)}
            onLayout={
              theme.id === initialThemeId
                ? (event) => setInitialCardLayout(event.nativeEvent.layout)
                : undefined
            }
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.xl,
    paddingTop: 14,
    paddingBottom: SPACING.xl,
    paddingHorizontal: PAGE_MARGIN,
  },
});
