import {
  applyPanelText,
  applySectionText,
  type PanelText,
  type SectionText,
  updatePanel,
} from './content-edits';
import type { LessonRepository } from './lesson-repository';

/** The learner's changes to a lesson. Each is one atomic write. */
export function createLessonEditor({ editRecord, editContent }: LessonRepository) {
  return {
    renameLesson: (lessonId: string, title: string) =>
      editRecord(lessonId, { title: title.trim(), isRenamed: true }),

    /** `lastPanelIndex` is `null` when the learner reached the end. */
    saveReadingPosition: (lessonId: string, lastPanelIndex: number | null) =>
      editRecord(lessonId, { lastPanelIndex, lastReadAt: new Date().toISOString() }),

    editSummary: (lessonId: string, summary: string) =>
      editContent(lessonId, (content) => ({ ...content, summary: summary.trim() })),

    editPanel: (lessonId: string, panelId: string, text: PanelText) =>
      editContent(lessonId, (content) =>
        updatePanel(content, panelId, (panel) => applyPanelText(panel, text)),
      ),

    editSection: (lessonId: string, sectionId: string, text: SectionText) =>
      editContent(lessonId, (content) => applySectionText(content, sectionId, text)),
  };
}
