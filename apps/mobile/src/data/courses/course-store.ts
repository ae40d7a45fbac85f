import type { DataContext } from '@/data/context/data-context';
import type { AppErrorCode } from '@/data/errors/app-error';
import type { ExamDates } from '@/data/flashcards/due-cards';
import { shuffleCards } from '@/data/flashcards/study-session';
import { type Flashcard, getCards } from '@/data/lessons/deck-schemas';
import type { LessonRecord } from '@/data/lessons/lesson-schemas';

import type { CourseRepository } from './course-repository';
import type { Course, CourseFields } from './course-schemas';
import { computeDailyPlan, createQuotaOverride, type DailyPlan } from './daily-plan';
import { listPlanCards } from './remaining-work';

export interface PracticeCards {
  cards: Flashcard[];
  /** Set if a deck could not be read, so that `cards` is incomplete. */
  errorCode: AppErrorCode | null;
}

/** The course state and operations that screens use. A selector tracks the synchronous functions. */
export function createCourseStore(
  { repository, createUuid }: DataContext,
  courseRepository: CourseRepository,
) {
  const { courses$, updateCourse } = courseRepository;
  const getCourses = (): Course[] => courses$.get();

  function findCourse(courseId: string | null | undefined): Course | undefined {
    return getCourses().find(({ id }) => id === courseId);
  }

  function getExamDates(): ExamDates {
    return new Map(getCourses().map(({ id, examDate }) => [id, examDate]));
  }

  /** Oldest first. */
  function listRecords(courseId: string): LessonRecord[] {
    return Object.values(repository.records$.get())
      .filter((record) => record.courseId === courseId)
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
  }

  function getDailyPlan(course: Course, now: Date): DailyPlan {
    return computeDailyPlan(course, listRecords(course.id), now);
  }

  async function createCourse(fields: CourseFields): Promise<Course> {
    const course = { ...fields, id: createUuid(), quotaOverride: null };
    await courseRepository.addCourse(course);
    return course;
  }

  function editCourse(courseId: string, fields: CourseFields): Promise<void> {
    const isDateChanged = findCourse(courseId)?.examDate !== fields.examDate;
    return updateCourse(courseId, isDateChanged ? { ...fields, quotaOverride: null } : fields);
  }

  /**
   * Call before a lesson leaves its course, so that new steps never replace its completed ones today.
   * Never rejects: a full disk must not prevent the deletion that frees it.
   */
  async function excludeFromPlan(lessonId: string): Promise<void> {
    const course = findCourse(repository.records$.peek()[lessonId]?.courseId);
    if (!course) return;
    const quotaOverride = createQuotaOverride(course, listRecords(course.id), lessonId, new Date());
    await Promise.allSettled([updateCourse(course.id, { quotaOverride })]);
  }

  /** With `null`, the lessons leave their courses. After a failure, the same call moves the rest. */
  async function moveLessons(lessonIds: string[], courseId: string | null): Promise<void> {
    for (const lessonId of lessonIds) {
      if (repository.getRecord(lessonId).courseId === courseId) continue;
      await excludeFromPlan(lessonId);
      await repository.updateRecord(lessonId, { courseId });
    }
  }

  function getLessonCards(lessonId: string): Flashcard[] {
    return getCards(repository.deckStates$.peek()[lessonId]);
  }

  /** Resolves with the first failure, or `null`. */
  async function loadDecks(lessonIds: string[]): Promise<AppErrorCode | null> {
    const deckStates = await Promise.all([...new Set(lessonIds)].map(repository.loadDeck));
    return deckStates.find((deckState) => deckState?.status === 'failed')?.errorCode ?? null;
  }

  async function loadPlanCards(course: Course): Promise<PracticeCards> {
    const plan = getDailyPlan(course, new Date());
    const errorCode = await loadDecks(
      [...plan.dueGroups, ...plan.newCardSteps].map(({ lessonId }) => lessonId),
    );
    return { cards: listPlanCards(plan, getLessonCards), errorCode };
  }

  async function loadShuffledCards(course: Course): Promise<PracticeCards> {
    const lessonIds = listRecords(course.id).map(({ id }) => id);
    const errorCode = await loadDecks(lessonIds);
    return { cards: shuffleCards(lessonIds.flatMap(getLessonCards)), errorCode };
  }

  return {
    courses$,
    isCorrupt$: courseRepository.isCorrupt$,
    loadStatus$: courseRepository.loadStatus$,
    loadCourses: courseRepository.loadCourses,
    addCourse: courseRepository.addCourse,
    deleteCourse: courseRepository.deleteCourse,
    deleteAllCourses: courseRepository.deleteAllCourses,
    getCourses,
    findCourse,
    getExamDates,
    listRecords,
    getDailyPlan,
    createCourse,
    editCourse,
    excludeFromPlan,
    moveLessons,
    loadPlanCards,
    loadShuffledCards,
  };
}

export type CourseStore = ReturnType<typeof createCourseStore>;
