import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { playHaptic } from '@/lib/haptics';

import { PressableScale } from './pressable-scale';
import { Text } from './text';

const BOX_SIZE = 24;

/** The inset of a divider, and the indent of a child row. */
export const CHECKBOX_LABEL_INSET = BOX_SIZE + SPACING.md;

interface CheckboxRowProps extends Pick<ViewProps, 'style'> {
  label: string;
  description?: string;
  checked: boolean | 'mixed';
  /** Text at the end of the row, inside its touch target. */
  detail?: ReactNode;
  /** A control after the row, which is a touch target of its own. */
  trailing?: ReactNode;
  onToggle: () => void;
}

export function Checkbox({ checked }: Pick<CheckboxRowProps, 'checked'>) {
  const colors = useColors();
  if (!checked) return <View style={[styles.box, styles.emptyBox, { borderColor: colors.borderStrong }]} />;
  const Icon = checked === 'mixed' ? Minus : Check;
  return (
    <View style={[styles.box, { backgroundColor: colors.textPrimary }]}>
      <Icon size={16} strokeWidth={3} color={colors.textInverse} />
    </View>
  );
}

export function CheckboxRow({
  label,
  description,
  checked,
  detail,
  trailing,
  onToggle,
  style,
}: CheckboxRowProps) {
  function handlePress(): void {
    playHaptic('selection');
    onToggle();
  }

  return (
    <View style={[styles.row, style]}>
      <PressableScale role="checkbox" aria-checked={checked} onPress={handlePress} style={styles.target}>
        <Checkbox checked={checked} />
        <View style={styles.labels}>
          <Text variant="rowLabel" align="left">
            {label}
          </Text>
          {description ? (
            <Text variant="footnote" color="textSecondary">
              {description}
            </Text>
          ) : null}
        </View>
        {detail}
      </PressableScale>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  target: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  labels: { flex: 1 },
  box: { width: BOX_SIZE, height: BOX_SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: 7 },
  emptyBox: { borderWidth: 1.5 },
});
