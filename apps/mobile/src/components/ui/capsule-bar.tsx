import { Platform, StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { CAPSULE_BAR_HEIGHT, useBottomInsets } from '@/hooks/use-bottom-insets';
import { useColors } from '@/hooks/use-colors';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { clampValue } from '@/lib/geometry';
import { playHaptic } from '@/lib/haptics';

import { BottomFade } from './bottom-fade';
import { FloatingSurface } from './floating-surface';
import { OptionContent, type SelectableOption } from './option-content';
import { PressableScale } from './pressable-scale';
import { SelectionIndicator } from './selection-indicator';
import { Transition } from './transition';

const SIDE_MARGIN = SPACING.xl;
const DEFAULT_MAX_WIDTH = MAX_CONTENT_WIDTH - 2 * SIDE_MARGIN;
/** The width that the longest label needs at font scale 1. */
const MIN_TAB_WIDTH = 62;
// iOS has no trait for `tab` or `tablist`. VoiceOver announces the children of a `tabbar` as tabs.
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

interface CapsuleBarProps<Value> {
  /** The accessible name of the tab list. */
  label: string;
  options: readonly SelectableOption<Value>[];
  value: Value;
  /** Also called when the selected option is pressed again. */
  onSelect: (value: Value) => void;
  /** Fills the selection with the theme's color. */
  theme?: Theme;
  maxWidth?: number;
  isVisible?: boolean;
}

/** A tab list that floats over the bottom of its parent. */
export function CapsuleBar<Value extends string>({
  label,
  options,
  value,
  onSelect,
  theme,
  maxWidth = DEFAULT_MAX_WIDTH,
  isVisible = true,
}: CapsuleBarProps<Value>) {
  const colors = useColors();
  const { barOffset } = useBottomInsets();
  const selectedColor = theme ? 'textOnColor' : 'textPrimary';
  const { pageWidth } = usePageMetrics();
  const tabWidth = Math.min(maxWidth, pageWidth - 2 * SIDE_MARGIN) / options.length;

  function selectValue(nextValue: Value): void {
    if (nextValue !== value) playHaptic('selection');
    onSelect(nextValue);
  }

  return (
    <View style={[styles.container, { paddingBottom: barOffset }]}>
      <Transition isVisible={isVisible} durationName="scrim" style={styles.backdrop}>
        <BottomFade style={styles.fade} />
      </Transition>
      <Transition
        isVisible={isVisible}
        hiddenOffset={barOffset}
        durationName="scrim"
        style={{ width: '100%', maxWidth }}
      >
        <FloatingSurface style={[styles.bar, { backgroundColor: colors.surfaceElevated }]}>
          <View accessibilityRole={TAB_LIST_ROLE} collapsable={false} aria-label={label} style={styles.tabs}>
            <SelectionIndicator
              options={options}
              value={value}
              style={{ backgroundColor: theme?.primaryColor ?? colors.surfaceStrong }}
            />
            {options.map((option) => (
              <PressableScale
                key={option.value}
                role="tab"
                aria-selected={option.value === value}
                disabled={!isVisible}
                onPress={() => selectValue(option.value)}
                style={styles.tab}
              >
                <OptionContent
                  option={option}
                  color={option.value === value ? selectedColor : 'textSecondary'}
                  iconSize={22}
                  textVariant="tabLabel"
                  maxFontScale={clampValue(tabWidth / MIN_TAB_WIDTH, 1, MAX_BAR_FONT_SCALE)}
                />
              </PressableScale>
            ))}
          </View>
        </FloatingSurface>
      </Transition>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingHorizontal: SIDE_MARGIN,
    pointerEvents: 'box-none',
  },
  fade: { top: 0, bottom: 0 },
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  bar: { height: CAPSULE_BAR_HEIGHT, padding: SPACING.xs },
  tabs: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
