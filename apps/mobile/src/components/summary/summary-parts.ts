import type { Figure } from '@/data/lessons/figure-schemas';
import type { LessonContent } from '@/data/lessons/lesson-schemas';

export type SummaryPart =
  | { kind: 'summary' | 'sourceErrors' | 'keyTerms' | 'sections' | 'omittedTopics' }
  | { kind: 'figure'; figure: Figure; isFirst: boolean };

/** Returns the parts of the revision sheet in order, without the empty ones. */
export function listSummaryParts({
  sourceErrors,
  sections,
  panels,
  omittedTopics,
}: LessonContent): SummaryPart[] {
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
