import type { Figure } from '@/data/lessons/figure-schemas';
import type { LessonContent, LessonRecord } from '@/data/lessons/lesson-schemas';
import { serializeLesson } from '@/data/lessons/lesson-storage';
import { deriveRecord } from '@/data/lessons/lesson-summary';

import { generateLesson, getRecord, launchApp, relaunchApp } from './test-app';

export const TIMELINE_FIGURE: Figure = {
  kind: 'timeline',
  title: 'Who found it',
  guideComment: 'It took two centuries.',
  narration: 'Priestley came first.',
  events: [
    { date: '1771', label: 'Priestley’s mint' },
    { date: '1950', label: 'Calvin’s algae' },
  ],
};

export function addFigureToFirstPanel(content: LessonContent): LessonContent {
  return { ...content, panels: content.panels.with(0, { ...content.panels[0]!, figure: TIMELINE_FIGURE }) };
}

/** Keeps the first section, and the heading of the second. */
export function truncateContent(content: LessonContent): LessonContent {
  const [firstSection, secondSection] = content.sections;
  return {
    ...content,
    summary: '',
    sections: [
      firstSection!,
      { ...secondSection!, bodyText: '', narration: '', keyTerms: [], question: null },
    ],
    panels: content.panels.filter((panel) => panel.sectionId === firstSection!.id),
  };
}

/** Launches an app that has the sample lesson on its disk, with the given changes. */
export async function launchWithChangedLesson(
  transformContent: (content: LessonContent) => LessonContent,
  recordChanges: Partial<LessonRecord> = {},
) {
  const previousApp = await launchApp();
  const lessonId = await generateLesson(previousApp);
  const content = transformContent(await previousApp.data.lessons.loadContent(lessonId));
  const record = deriveRecord({
    record: { ...getRecord(previousApp, lessonId)!, ...recordChanges },
    content,
  });
  for (const [key, text] of Object.entries(serializeLesson({ record, content }))) {
    previousApp.disk.values.set(key, text);
  }
  return { app: await relaunchApp(previousApp), lessonId };
}
