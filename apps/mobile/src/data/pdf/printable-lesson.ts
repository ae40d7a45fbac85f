import type { Theme } from '@/constants/themes';
import type { LessonContent, LessonRecord, Panel } from '@/data/lessons/lesson-schemas';

export interface PrintablePanel extends Panel {
  /** A data URI, because a printing web view cannot read the app's files. `null` without an image. */
  imageUri: string | null;
}

export interface PrintableLesson extends LessonContent {
  record: LessonRecord;
  theme: Theme;
  panels: PrintablePanel[];
}
