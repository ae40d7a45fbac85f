import { StyleSheet, View } from 'react-native';

import { Checkbox, CHECKBOX_LABEL_INSET } from '@/components/ui/checkbox-row';
import { ListGroup } from '@/components/ui/list-group';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import type { Correction } from '@/data/corrections/corrections';
import { createDiffExcerpt } from '@/data/corrections/diff-excerpt';
import { useLessonContent } from '@/hooks/use-lesson';
import { LanguageTagContext } from '@/hooks/use-lesson-direction';

import { describeEdit, describeLocation, findValueLabel } from './correction-labels';
import { renderDiffRuns } from './diff-runs';

const DIVIDER_INSET = SPACING.lg + CHECKBOX_LABEL_INSET;
const CONFLICT_NOTES = {
  unstorable: 'The change doesn’t fit here. Edit this one yourself.',
  duplicateChoice: 'The change would give this question the same answer twice.',
};

export interface SelectionProps {
  lessonId: string;
  selection: Correction[];
  onToggle: (correction: Correction) => void;
}

function CorrectionRow({
  lessonId,
  correction,
  selection,
  onToggle,
}: SelectionProps & { correction: Correction }) {
  const content = useLessonContent(lessonId);
  if (!content) return null;
  const location = describeLocation(correction.target, content);
  const valueLabel = findValueLabel(correction.target, content);
  const edit = { oldText: correction.target.text, newText: correction.newText };
  const checked = selection.includes(correction);
  const conflictNote = correction.conflict && CONFLICT_NOTES[correction.conflict];
  const label = `${location}, ${describeEdit(edit)}`;

  return (
    <PressableScale
      role="checkbox"
      aria-checked={checked}
      aria-label={conflictNote ? `${label}. ${conflictNote}` : label}
      disabled={conflictNote !== null}
      onPress={() => onToggle(correction)}
      style={styles.row}
    >
      <View style={styles.checkbox}>
        <Checkbox checked={checked} />
      </View>
      <View style={styles.lines}>
        <Text variant="footnote" color="textSecondary" align="left">
          {location}
        </Text>
        <LanguageTagContext value={content.languageTag}>
          <Text variant="callout">
            {valueLabel ? `${valueLabel}: ` : null}
            {renderDiffRuns(createDiffExcerpt(edit))}
          </Text>
        </LanguageTagContext>
        {conflictNote && (
          <Text variant="footnote" color="danger" align="left">
            {conflictNote}
          </Text>
        )}
      </View>
    </PressableScale>
  );
}

export function CorrectionList({
  corrections,
  ...selectionProps
}: SelectionProps & { corrections: Correction[] }) {
  return (
    <ListGroup dividerInset={DIVIDER_INSET}>
      {corrections.map((correction) => (
        <CorrectionRow key={correction.target.id} correction={correction} {...selectionProps} />
      ))}
    </ListGroup>
  );
}

export function CorrectionListSkeleton() {
  return (
    <ListGroup dividerInset={DIVIDER_INSET}>
      {(['80%', '62%'] as const).map((lineWidth) => (
        <View key={lineWidth} style={[styles.row, styles.skeletonRow]}>
          <Skeleton width={24} height={24} />
          <View style={[styles.lines, styles.skeletonLines]}>
            <Skeleton width="40%" height={10} />
            <Skeleton width={lineWidth} height={12} />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingVertical: 10,
    paddingHorizontal: SPACING.lg,
  },
  checkbox: { paddingTop: SPACING.sm },
  lines: { flex: 1 },
  skeletonRow: { minHeight: 72, alignItems: 'center' },
  skeletonLines: { gap: SPACING.sm },
});
