import { StyleSheet, View } from 'react-native';

import { SectionRow } from '@/components/lesson/section-row';
import { PAGE_MARGIN } from '@/constants/layout';
import { formatNumberRanges, formatSourcePages, type OutlineEntry } from '@/data/lessons/lesson-outline';
import { useOutline, useRecordField } from '@/hooks/use-lesson';

import { PartHeading } from './part-heading';

interface SectionListProps {
  lessonId: string;
  onOpenSection: (sectionId: string) => void;
}

export function SectionList({ lessonId, onOpenSection }: SectionListProps) {
  const outline = useOutline(lessonId);
  const sourceFormat = useRecordField(lessonId, 'sourceFormat') ?? null;

  function renderRow({ section, panelIndexes }: OutlineEntry) {
    const [firstPanelIndex] = panelIndexes;
    if (firstPanelIndex === undefined) return null;

    const panelNumbers = panelIndexes.map((panelIndex) => panelIndex + 1);
    const details = [
      formatNumberRanges('Panel', panelNumbers),
      formatSourcePages(section.sourcePages, sourceFormat),
    ];
    return (
      <SectionRow
        key={section.id}
        lessonId={lessonId}
        sectionNumber={section.order + 1}
        heading={section.heading}
        firstPanelIndex={firstPanelIndex}
        description={details.filter(Boolean).join(' · ')}
        onPress={() => onOpenSection(section.id)}
      />
    );
  }

  return (
    <View>
      <PartHeading title="Chapters" />
      <View style={styles.list}>{outline.map(renderRow)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: PAGE_MARGIN },
});
