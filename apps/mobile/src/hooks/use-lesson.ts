import { useValue } from '@legendapp/state/react';
import { useEffect, useState } from 'react';

import { getTheme, type Theme } from '@/constants/themes';
import { type AppErrorCode, getErrorCode } from '@/data/errors/app-error';
import { type OutlineEntry, getOutline } from '@/data/lessons/lesson-outline';
import {
  createEmptyContent,
  type LessonContent,
  type LessonRecord,
  type Panel,
  type Section,
} from '@/data/lessons/lesson-schemas';

import { useAppData } from './use-app-data';
import { useJsonValue } from './use-json-value';

/** Renders again on every change of the record: each drawn panel and each saved reading position. */
export function useLessonRecord(lessonId: string): LessonRecord | undefined {
  const { lessons } = useAppData();
  return useValue(() => lessons.records$.get()[lessonId]);
}

/** Renders again only when `field` changes. */
export function useRecordField<Field extends keyof LessonRecord>(
  lessonId: string,
  field: Field,
): LessonRecord[Field] | undefined {
  const { lessons } = useAppData();
  return useValue(() => lessons.records$.get()[lessonId]?.[field]);
}

export function useLessonTitle(lessonId: string): string {
  return useRecordField(lessonId, 'title') ?? '';
}

export function useLessonTheme(lessonId: string): Theme {
  return getTheme(useRecordField(lessonId, 'themeId') ?? '');
}

export function useLanguageTag(lessonId: string): string {
  const { lessons } = useAppData();
  return useValue(() => lessons.contents$[lessonId]?.languageTag.get()) ?? '';
}

/** Renders again on every change of the content, including each drawn panel. */
export function useLessonContent(lessonId: string): LessonContent | undefined {
  const { lessons } = useAppData();
  return useValue(() => lessons.contents$[lessonId]?.get());
}

/** Renders again only when the selected value, which must be JSON, has changed by value. */
export function useContentValue<Value>(
  lessonId: string,
  selectValue: (content: LessonContent) => Value,
): Value {
  const { lessons } = useAppData();
  return useJsonValue(() => selectValue(lessons.contents$[lessonId]?.get() ?? createEmptyContent()));
}

export function useOutline(lessonId: string): OutlineEntry[] {
  return useContentValue(lessonId, ({ sections, panels }) => getOutline(sections, panels));
}

export function usePanelCount(lessonId: string): number {
  return useRecordField(lessonId, 'panelCount') ?? 0;
}

/** Returns `null` while the lesson is unfinished, because the count can still grow. */
export function useFinalCount(lessonId: string, field: 'panelCount' | 'questionCount'): number | null {
  const { lessons } = useAppData();
  return useValue(() => {
    const record = lessons.records$.get()[lessonId];
    return record?.isContentComplete ? record[field] : null;
  });
}

/** Renders again only when `field` changes. */
export function useSectionField<Field extends keyof Section>(
  lessonId: string,
  sectionId: string,
  field: Field,
): Section[Field] | null {
  return useContentValue(
    lessonId,
    ({ sections }) => sections.find(({ id }) => id === sectionId)?.[field] ?? null,
  );
}

export function usePanel(lessonId: string, panelIndex: number): Panel | undefined {
  const { lessons } = useAppData();
  return useValue(() => lessons.contents$[lessonId]?.panels[panelIndex]?.get());
}

/** Returns `null` unless the panel has an image. */
export function usePanelImageUri(panel: Panel | undefined): string | null {
  const { lessons } = useAppData();
  return panel?.imageStatus === 'done' && panel.imageName
    ? lessons.getImageUri(panel.lessonId, panel.imageName)
    : null;
}

export type LessonLoadState =
  | { status: 'loading' | 'loaded' | 'missing' | 'without_content' }
  | { status: 'failed'; errorCode: AppErrorCode; retryLoad: () => void };

/** Loads the lesson's content into memory. */
export function useLessonLoadState(lessonId: string): LessonLoadState {
  const { lessons } = useAppData();
  const libraryStatus = useValue(lessons.loadStatus$);
  const panelCount = useRecordField(lessonId, 'panelCount');
  const isLoaded = useValue(() => lessons.contents$[lessonId]?.languageTag.get() !== undefined);
  const unreadableLesson = useValue(() =>
    lessons.unreadableLessons$.get().find((lesson) => lesson.lessonId === lessonId),
  );
  const [failure, setFailure] = useState<{ lessonId: string; errorCode: AppErrorCode } | null>(null);
  const errorCode = failure?.lessonId === lessonId ? failure.errorCode : null;
  const shouldLoad = libraryStatus === 'loaded' && Boolean(panelCount) && !isLoaded && errorCode === null;

  useEffect(() => {
    if (!shouldLoad) return;
    lessons.loadContent(lessonId).catch((error: unknown) => {
      setFailure({ lessonId, errorCode: getErrorCode(error) });
    });
  }, [lessons, lessonId, shouldLoad]);

  if (libraryStatus === 'loading') return { status: 'loading' };
  if (libraryStatus === 'failed' || unreadableLesson) {
    return {
      status: 'failed',
      errorCode: unreadableLesson?.errorCode ?? 'storage_read_failed',
      retryLoad: () => void lessons.loadLibrary(),
    };
  }
  if (panelCount === undefined) return { status: 'missing' };
  if (panelCount === 0) return { status: 'without_content' };
  if (isLoaded) return { status: 'loaded' };
  if (errorCode) return { status: 'failed', errorCode, retryLoad: () => setFailure(null) };
  return { status: 'loading' };
}
