import { findTermRanges } from '@/lib/term-ranges';

import type { LessonContent, Section } from './lesson-schemas';

export type KeyTerm = Section['keyTerms'][number];

export interface KeyTermUse extends KeyTerm {
  /** `null` in the caption. */
  bubbleIndex: number | null;
  start: number;
  end: number;
}

/** Returns the key terms whose first use in their section is in the panel at `panelIndex`. */
export function findKeyTermUses(
  { sections, panels }: Pick<LessonContent, 'sections' | 'panels'>,
  panelIndex: number,
): KeyTermUse[] {
  const sectionId = panels[panelIndex]?.sectionId;
  const keyTerms = sections.find((section) => section.id === sectionId)?.keyTerms ?? [];
  const letterings = panels
    .filter((panel) => panel.sectionId === sectionId)
    .flatMap(({ order, caption, bubbles }) => [
      { order, bubbleIndex: null, text: caption },
      ...bubbles.map(({ text }, bubbleIndex) => ({ order, bubbleIndex, text })),
    ]);
  const texts = letterings.map((lettering) => lettering.text);
  const terms = keyTerms.map((keyTerm) => keyTerm.term);

  return findTermRanges(texts, terms).flatMap(({ termIndex, textIndex, start, end }) => {
    const keyTerm = keyTerms[termIndex];
    const lettering = letterings[textIndex];
    if (!keyTerm || lettering?.order !== panelIndex) return [];
    return { ...keyTerm, bubbleIndex: lettering.bubbleIndex, start, end };
  });
}
