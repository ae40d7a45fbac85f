import { getOutline } from './lesson-outline';
import type { LessonContent } from './lesson-schemas';
import type { LessonTarget } from './lesson-target';

export interface ComicRow {
  type: 'panel' | 'figure' | 'question';
  sectionId: string;
  /** The row's panel, or the one that it follows. */
  panelIndex: number;
  /** The row includes its section's heading. */
  isSectionStart: boolean;
  /** The index of the row that includes its section's heading. */
  headingRowIndex: number;
}

/** While a lesson is written, rows are only appended. */
export function getComicRows({ sections, panels }: LessonContent): ComicRow[] {
  const rows: ComicRow[] = [];
  for (const { section, panelIndexes } of getOutline(sections, panels)) {
    const headingRowIndex = rows.length;
    for (const panelIndex of panelIndexes) {
      const row = { sectionId: section.id, panelIndex, headingRowIndex, isSectionStart: false };
      rows.push({ ...row, type: 'panel', isSectionStart: rows.length === headingRowIndex });
      if (panels[panelIndex]?.figure) rows.push({ ...row, type: 'figure' });
      if (section.question && panelIndex === panelIndexes.at(-1)) rows.push({ ...row, type: 'question' });
    }
  }
  return rows;
}

/** Returns -1 if the target names no row. */
export function findComicRowIndex(rows: ComicRow[], { sectionId, panelIndex, anchor }: LessonTarget): number {
  const type = anchor === 'figure' || anchor === 'question' ? anchor : 'panel';
  return rows.findIndex(
    (row) =>
      row.type === type &&
      (panelIndex === undefined ? row.sectionId === sectionId : row.panelIndex === panelIndex),
  );
}
