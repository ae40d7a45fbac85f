import { useValue } from '@legendapp/state/react';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ModeList, type ModeProps } from '@/components/lesson/mode-list';
import { FormModal } from '@/components/ui/form-modal';
import { Text } from '@/components/ui/text';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { MAX_TEXT_LENGTH } from '@/data/lessons/lesson-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useOutline } from '@/hooks/use-lesson';

import { SECTION_ROW_HEIGHT, SectionRow } from './section-row';
import { SummaryCard } from './summary-card';

interface SummaryModeProps extends ModeProps {
  onOpenSection: (sectionId: string) => void;
}

export function SummaryMode({ lessonId, scrollState$, onOpenSection }: SummaryModeProps) {
  const { lessons } = useAppData();
  const [isEditing, setIsEditing] = useState(false);
  const summary = useValue(() => lessons.contents$[lessonId]?.summary.get() ?? '');
  const outline = useOutline(lessonId).filter((entry) => entry.panelIndexes.length > 0);

  return (
    <>
      <ModeList
        lessonId={lessonId}
        scrollState$={scrollState$}
        data={outline}
        estimatedItemSize={SECTION_ROW_HEIGHT}
        alwaysRender={{ top: outline.length }}
        renderItem={({ item }) => <SectionRow entry={item} onPress={() => onOpenSection(item.section.id)} />}
        header={
          <>
            <SummaryCard lessonId={lessonId} summary={summary} onEdit={() => setIsEditing(true)} />
            <Text variant="title2" role="heading" style={styles.heading}>
              Chapters
            </Text>
          </>
        }
      />
      {isEditing && (
        <FormModal
          title="Edit summary"
          fields={[
            {
              name: 'summary',
              label: 'Summary',
              initialValue: summary,
              maxCharacterCount: MAX_TEXT_LENGTH,
              multiline: true,
              isLabelHidden: true,
            },
          ]}
          onSave={(values) => lessons.editSummary(lessonId, values.summary)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginHorizontal: PAGE_MARGIN, marginTop: SPACING.xl, marginBottom: 6 },
});
