import { StyleSheet, View, type ViewProps } from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_TARGET, RADII } from '@/constants/layout';
import { SEGMENT_SHADOW } from '@/constants/shadows';
import { useColors } from '@/hooks/use-colors';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { playHaptic } from '@/lib/haptics';

import { OptionContent, type SelectableOption } from './option-content';
import { PressableScale } from './pressable-scale';
import { SelectionIndicator } from './selection-indicator';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> extends Pick<ViewProps, 'style'> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SelectableOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** For use on a `surface`, as in a ListRow: a contrasting track and smaller labels. */
  isInset?: boolean;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isInset = false,
  disabled = false,
  style,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  const { isLargeText } = usePageMetrics();
  const backgroundColor = isInset ? colors.surfaceInset : colors.surface;

  function selectValue(nextValue: Value): void {
    if (nextValue === value) return;
    playHaptic('selection');
    onChange(nextValue);
  }

  return (
    <View style={[styles.track, { backgroundColor }, disabled && styles.disabled, style]}>
      <View role="radiogroup" aria-label={label} style={styles.segments}>
        <SelectionIndicator
          options={options}
          value={value}
          style={{
            backgroundColor: colors.surfaceSelected,
            boxShadow: SEGMENT_SHADOW,
            marginVertical: TRACK_PADDING,
          }}
        />
        {options.map((option) => (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            disabled={disabled}
            onPress={() => selectValue(option.value)}
            style={styles.segment}
          >
            <OptionContent
              option={isLargeText ? { ...option, icon: undefined } : option}
              color={option.value === value ? 'textPrimary' : 'textSecondary'}
              iconSize={18}
              textVariant={isInset ? 'chipLabel' : 'label'}
            />
          </PressableScale>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { paddingHorizontal: TRACK_PADDING, borderRadius: RADII.round },
  disabled: { opacity: DISABLED_OPACITY },
  segments: { flexDirection: 'row' },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
