import { useValue } from '@legendapp/state/react';

import { sortCourses } from '@/data/courses/course-order';
import type { Course } from '@/data/courses/course-schemas';
import type { DailyPlan } from '@/data/courses/daily-plan';
import { omitOnlineSteps } from '@/data/courses/remaining-work';
import { countCards } from '@/data/lessons/deck-activity';
import { sumValues } from '@/lib/sum';

import { useAppData } from './use-app-data';
import { useIsOnline } from './use-is-online';
import { useJsonValue } from './use-json-value';

export function useSortedCourses(now: Date): Course[] {
  return sortCourses(useValue(useAppData().courses.courses$), now);
}

export function useCourse(courseId: string | null | undefined): Course | undefined {
  const { courses } = useAppData();
  return useValue(() => courses.findCourse(courseId));
}

/** `lessonIds` are oldest first. A drawn panel causes no render. */
export function useCourseSummary(courseId: string) {
  const { courses, settings } = useAppData();
  return useJsonValue(() => {
    const records = courses.listRecords(courseId);
    return {
      themeId: records[0]?.themeId ?? settings.settings$.defaultThemeId.get(),
      lessonIds: records.map(({ id }) => id),
      finishedCount: records.filter(({ finishedAt }) => finishedAt !== null).length,
      cardCount: sumValues(records, countCards),
      knownCardCount: sumValues(records, ({ deckSummary }) => deckSummary?.knownCardCount ?? 0),
    };
  });
}

export type CourseSummary = ReturnType<typeof useCourseSummary>;

export function useDailyPlan(course: Course, now: Date): DailyPlan {
  const { courses } = useAppData();
  const isOnline = useIsOnline();
  const plan = useJsonValue(() => courses.getDailyPlan(course, now));
  return isOnline ? plan : omitOnlineSteps(plan);
}
