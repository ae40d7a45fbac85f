import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';

import { ROW_COVER_WIDTH } from './record-cover';
import { ROW_COVER_HEIGHT, ROW_HEIGHT } from './row-frame';

const TITLE_WIDTHS = ['72%', '56%', '64%'] as const;

/** `label` tells screen readers what is loading. */
export function SkeletonRows({ label }: { label: string }) {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.rows}>
      {TITLE_WIDTHS.map((titleWidth) => (
        <View key={titleWidth} style={styles.row}>
          <Skeleton width={ROW_COVER_WIDTH} height={ROW_COVER_HEIGHT} borderRadius={3} />
          <View style={styles.text}>
            <Skeleton width={titleWidth} height={16} />
            <Skeleton width="46%" height={12} />
            <Skeleton width="36%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: PAGE_MARGIN },
  row: { height: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1, gap: 10 },
});
