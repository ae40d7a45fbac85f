import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { Text } from '@/components/ui/text';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { formatSourcePages } from '@/data/lessons/lesson-outline';
import type { LessonContent } from '@/data/lessons/lesson-schemas';
import { useRecordField } from '@/hooks/use-lesson';
import { useLessonDirection } from '@/hooks/use-lesson-direction';
import { getRowDirectionStyle } from '@/lib/text-style';

import { PartHeading } from './part-heading';

interface OmittedTopicsProps extends Pick<LessonContent, 'omittedTopics'> {
  lessonId: string;
}

export function OmittedTopics({ lessonId, omittedTopics }: OmittedTopicsProps) {
  const sourceFormat = useRecordField(lessonId, 'sourceFormat') ?? null;
  const rowStyle = getRowDirectionStyle(useLessonDirection());

  return (
    <View>
      <PartHeading title="Not covered" description="These parts of your notes didn’t fit in this lesson." />
      <View style={styles.list}>
        <ListGroup dividerInset={SPACING.lg}>
          {omittedTopics.map(({ topic, sourcePages }, topicIndex) => (
            <View key={topicIndex} accessible style={[styles.row, rowStyle]}>
              <Text variant="rowLabel" selectable style={styles.text}>
                {topic}
              </Text>
              <Text variant="footnote" color="textSecondary" style={styles.text}>
                {formatSourcePages(sourcePages, sourceFormat)}
              </Text>
            </View>
          ))}
        </ListGroup>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: PAGE_MARGIN },
  row: {
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 13,
  },
  text: { maxWidth: '100%' },
});
