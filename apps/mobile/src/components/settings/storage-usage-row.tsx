import HardDrive from 'lucide-react-native/icons/hard-drive';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ROW_LABEL_INSET } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { RADII, SPACING } from '@/constants/layout';
import { getTheme } from '@/constants/themes';
import { describeErrorCode } from '@/data/errors/error-descriptions';
import type { StorageUsage } from '@/data/library/storage-usage';
import { useColors } from '@/hooks/use-colors';
import { formatByteSize, formatCount } from '@/lib/format';

import type { StorageUsageState } from './use-storage-usage';

const ROW_PROPS = { label: 'Storage used', icon: HardDrive };

function UsageBar({ themeUsages }: Pick<StorageUsage, 'themeUsages'>) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.bar, themeUsages.length === 0 && { backgroundColor: colors.track }]}>
      {themeUsages.map(({ themeId, sizeBytes }) => {
        const backgroundColor = themeId === null ? colors.borderStrong : getTheme(themeId).primaryColor;
        return (
          <View key={String(themeId)} style={[styles.segment, { flexGrow: sizeBytes, backgroundColor }]} />
        );
      })}
    </View>
  );
}

function describeUsage(usage: StorageUsageState): string {
  if (usage.status !== 'loaded') return 'Calculating…';
  if (usage.lessonCount === 0) return 'No lessons';
  return `${formatByteSize(usage.totalBytes)} · ${formatCount(usage.lessonCount, 'lesson')}`;
}

export function StorageUsageRow({ usage }: { usage: StorageUsageState }) {
  if (usage.status === 'failed') {
    return (
      <ListRow
        {...ROW_PROPS}
        description={describeErrorCode('storage_read_failed').message}
        trailing={<Button label="Try again" variant="inset" size="small" onPress={usage.retryMeasurement} />}
      />
    );
  }

  return (
    <View accessible>
      <ListRow {...ROW_PROPS} value={describeUsage(usage)} />
      <UsageBar themeUsages={usage.status === 'loaded' ? usage.themeUsages : []} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 8,
    flexDirection: 'row',
    gap: 2,
    marginBottom: SPACING.lg,
    marginStart: ROW_LABEL_INSET,
    marginEnd: SPACING.lg,
    borderRadius: RADII.round,
    overflow: 'hidden',
  },
  segment: { flexBasis: 2 },
});
