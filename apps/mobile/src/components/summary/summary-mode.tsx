import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LessonTextForm } from '@/components/corrections/lesson-text-form';
import { FigureView } from '@/components/figures/figure-view';
import { ComicContinuation } from '@/components/generation/comic-continuation';
import { ModeList, type ModeProps } from '@/components/lesson/mode-list';
import { SPACING } from '@/constants/layout';
import type { Figure } from '@/data/lessons/figure-schemas';
import { type LessonContent, MAX_TEXT_LENGTH } from '@/data/lessons/lesson-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useLessonContent, useLessonTheme } from '@/hooks/use-lesson';

import { KeyTermList } from './key-term-list';
import { OmittedTopics } from './omitted-topics';
import { PartHeading } from './part-heading';
import { SectionList } from './section-list';
import { SourceErrors } from './source-errors';
import { SummaryCard } from './summary-card';

const ESTIMATED_PART_HEIGHT = 400;

type SummaryPart =
  | { kind: 'summary' | 'sourceErrors' | 'keyTerms' | 'sections' | 'omittedTopics' }
  | { kind: 'figure'; figure: Figure; isFirst: boolean };

/** Returns the parts of the revision sheet in order, without the empty ones. */
function listSummaryParts({ sourceErrors, sections, panels, omittedTopics }: LessonContent): SummaryPart[] {
  const parts: SummaryPart[] = [{ kind: 'summary' }];
  if (sourceErrors.length > 0) parts.push({ kind: 'sourceErrors' });
  if (sections.some((section) => section.keyTerms.length > 0)) parts.push({ kind: 'keyTerms' });
  for (const [figureIndex, figure] of panels.flatMap((panel) => panel.figure ?? []).entries()) {
    parts.push({ kind: 'figure', figure, isFirst: figureIndex === 0 });
  }
  parts.push({ kind: 'sections' });
  if (omittedTopics.length > 0) parts.push({ kind: 'omittedTopics' });
  return parts;
}

interface SummaryPartViewProps {
  lessonId: string;
  part: SummaryPart;
  onEditSummary: () => void;
  onOpenSection: (sectionId: string) => void;
}

function SummaryPartView({ lessonId, part, onEditSummary, onOpenSection }: SummaryPartViewProps) {
  const content = useLessonContent(lessonId);
  const theme = useLessonTheme(lessonId);
  if (!content) return null;
  const keyTerms = content.sections.flatMap((section) => section.keyTerms);

  switch (part.kind) {
    case 'summary':
      if (!content.summary) return <ComicContinuation lessonId={lessonId} />;
      return (
        <SummaryCard theme={theme} summary={content.summary} keyTerms={keyTerms} onEdit={onEditSummary} />
      );
    case 'sourceErrors':
      return <SourceErrors sourceErrors={content.sourceErrors} />;
    case 'keyTerms':
      return <KeyTermList keyTerms={keyTerms} theme={theme} />;
    case 'figure':
      return (
        <View style={!part.isFirst && styles.nextFigure}>
          {part.isFirst && <PartHeading title="Figures" />}
          <FigureView figure={part.figure} theme={theme} variant="plain" style={styles.figure} />
        </View>
      );
    case 'sections':
      return <SectionList lessonId={lessonId} onOpenSection={onOpenSection} />;
    case 'omittedTopics':
      return <OmittedTopics lessonId={lessonId} omittedTopics={content.omittedTopics} />;
  }
}

interface SummaryModeProps extends ModeProps {
  onOpenSection: (sectionId: string) => void;
}

export function SummaryMode({ lessonId, anchor, scrollState$, onOpenSection }: SummaryModeProps) {
  const { lessons } = useAppData();
  const [isEditing, setIsEditing] = useState(false);
  const content = useLessonContent(lessonId);
  if (!content) return null;
  const parts = listSummaryParts(content);

  return (
    <>
      <ModeList
        lessonId={lessonId}
        scrollState$={scrollState$}
        data={parts}
        initialIndex={parts.findIndex((part) => part.kind === anchor)}
        estimatedItemSize={ESTIMATED_PART_HEIGHT}
        alwaysRender={{ top: parts.length }}
        renderItem={({ item }) => (
          <SummaryPartView
            lessonId={lessonId}
            part={item}
            onEditSummary={() => setIsEditing(true)}
            onOpenSection={onOpenSection}
          />
        )}
      />
      {isEditing && (
        <LessonTextForm
          lessonId={lessonId}
          subject="the summary"
          title="Edit summary"
          fields={[
            {
              name: 'summary',
              label: 'Summary',
              initialValue: content.summary,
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
  nextFigure: { paddingTop: SPACING.lg },
  // A list row clips the dark scheme's outer outline.
  figure: { marginBottom: SPACING.xs },
});
