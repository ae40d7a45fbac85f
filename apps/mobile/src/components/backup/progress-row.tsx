import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { KeepAwake } from '@/components/ui/keep-awake';
import { ROW_LABEL_INSET } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { formatCount } from '@/lib/format';

interface ProgressRowProps {
  label: string;
  icon: LucideIcon;
  doneCount: number;
  lessonCount: number;
  onCancel: () => void;
}

/** A running backup or restore. It keeps the screen on, because a locked phone suspends the app. */
export function ProgressRow({ label, icon, doneCount, lessonCount, onCancel }: ProgressRowProps) {
  const colors = useColors();
  return (
    <View>
      <KeepAwake />
      <ListRow
        label={label}
        icon={icon}
        description={`${doneCount} of ${formatCount(lessonCount, 'lesson')}`}
        trailing={<Button label="Cancel" variant="inset" size="small" onPress={onCancel} />}
      />
      <ProgressBar
        label={label}
        progress={doneCount / Math.max(1, lessonCount)}
        color={colors.textPrimary}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginStart: ROW_LABEL_INSET, marginEnd: SPACING.lg, marginBottom: 14 },
});
