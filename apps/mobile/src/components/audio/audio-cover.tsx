import { StyleSheet, View } from 'react-native';

import { COVER_HEIGHT_RATIO } from '@/components/art/lesson-cover';
import { RecordCover } from '@/components/library/record-cover';
import { SPACING } from '@/constants/layout';
import { useLessonRecord } from '@/hooks/use-lesson';
import { usePageMetrics } from '@/hooks/use-page-metrics';

const MAX_PAGE_WIDTH_RATIO = 208 / 390;
const MIN_COVER_WIDTH = 68;
const BOTTOM_MARGIN = SPACING.xxl;

/** Renders nothing when `maxHeight` leaves no room for a legible cover. */
export function AudioCover({ lessonId, maxHeight }: { lessonId: string; maxHeight: number }) {
  const record = useLessonRecord(lessonId);
  const maxWidth = Math.round(usePageMetrics().pageWidth * MAX_PAGE_WIDTH_RATIO);
  const width = Math.min(maxWidth, Math.floor((maxHeight - BOTTOM_MARGIN) / COVER_HEIGHT_RATIO));
  if (!record || width < MIN_COVER_WIDTH) return null;

  return (
    <View style={styles.cover}>
      <RecordCover record={record} width={width} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignSelf: 'center', marginBottom: BOTTOM_MARGIN },
});
