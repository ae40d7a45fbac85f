import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import { PressableScale, type PressableScaleProps } from './pressable-scale';
import { Text } from './text';

interface ListRowProps extends Partial<Omit<PressableScaleProps, 'children'>> {
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Secondary text at the end of the row. */
  value?: string;
  /** A control or mark at the end of the row. It wraps below the label when both do not fit. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
}

export function ListRow({
  label,
  description,
  icon: Icon,
  value,
  trailing,
  hasChevron = false,
  isDestructive = false,
  onPress,
  style,
  ...pressableProps
}: ListRowProps) {
  const colors = useColors();
  const enabledColor = isDestructive ? 'danger' : 'textPrimary';
  const color = pressableProps.disabled ? 'borderStrong' : enabledColor;
  const content = (
    <>
      {Icon && <Icon size={20} color={colors[color]} />}
      <View style={styles.content}>
        <View style={[styles.labels, Boolean(description) && styles.describedLabels]}>
          <Text variant="rowLabel" align="left" color={color}>
            {label}
          </Text>
          {description ? (
            <Text variant="footnote" color="textSecondary">
              {description}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="rowLabel" color="textSecondary" style={styles.value}>
            {value}
          </Text>
        ) : null}
        {trailing}
      </View>
      {hasChevron && <ChevronRight size={18} color={colors.textSecondary} style={styles.chevron} />}
    </>
  );

  if (!onPress)
    return (
      <View testID={pressableProps.testID} style={[styles.row, style]}>
        {content}
      </View>
    );
  return (
    <PressableScale {...pressableProps} onPress={onPress} style={[styles.row, style]}>
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 6,
    paddingHorizontal: SPACING.lg,
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  labels: { flexGrow: 1, flexShrink: 1, paddingVertical: 6 },
  describedLabels: { flexBasis: '50%' },
  value: { flexShrink: 1, fontWeight: '400' },
  chevron: { marginStart: -SPACING.sm },
});
