import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { Transition } from '@/components/ui/transition';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';

export function LessonSkeleton() {
  return (
    <Transition accessible role="progressbar" aria-label="Opening the lesson" style={styles.page}>
      <View style={styles.header}>
        <Skeleton width={68} height={102} borderRadius={3} />
        <View style={styles.title}>
          <Skeleton width="90%" height={22} />
          <Skeleton width="70%" height={22} />
          <Skeleton width="50%" height={14} />
        </View>
      </View>
      <Skeleton width="100%" height={56} borderRadius={0} />
      <Skeleton width="100%" height={420} borderRadius={0} />
    </Transition>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACING.xxl, paddingHorizontal: PAGE_MARGIN, paddingTop: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  title: { flex: 1, gap: SPACING.md },
});
