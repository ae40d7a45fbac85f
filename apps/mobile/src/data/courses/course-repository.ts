import { observable } from '@legendapp/state';
import pLimit from 'p-limit';

import { getErrorCode } from '@/data/errors/app-error';
import { createLoadTracker } from '@/data/storage/load-tracker';
import type { Storage } from '@/data/storage/storage';

import { type Course, COURSES_FORMAT } from './course-schemas';

const COURSES_KEY = 'courses';

/** The courses in memory and on disk, as one stored value. Memory changes only after its write. */
export function createCourseRepository(storage: Storage) {
  /** Oldest first. */
  const courses$ = observable<Course[]>([]);
  /** The stored value is corrupt, and reads as no courses until it is replaced or deleted. */
  const isCorrupt$ = observable(false);
  const runExclusive = pLimit(1);

  async function readCourses(): Promise<Course[]> {
    try {
      return (await storage.readValue(COURSES_KEY, COURSES_FORMAT)) ?? [];
    } catch (error) {
      if (getErrorCode(error) !== 'data_corrupt') throw error;
      isCorrupt$.set(true);
      return [];
    }
  }

  const { loadStatus$, loadData: loadCourses } = createLoadTracker(() =>
    runExclusive(async () => courses$.set(await readCourses())),
  );

  /** Transforms the stored value, so that the empty list shown after a failed read never overwrites it. */
  function updateCourses(transform: (courses: Course[]) => Course[]): Promise<void> {
    return runExclusive(async () => {
      const courses = transform(await readCourses());
      await storage.writeValue(COURSES_KEY, COURSES_FORMAT, courses);
      courses$.set(courses);
      isCorrupt$.set(false);
    });
  }

  function updateCourse(courseId: string, changes: Partial<Course>): Promise<void> {
    return updateCourses((courses) =>
      courses.map((course) => (course.id === courseId ? { ...course, ...changes } : course)),
    );
  }

  /** Keeps a stored course that has the same ID. */
  function addCourse(course: Course): Promise<void> {
    return updateCourses((courses) =>
      courses.some(({ id }) => id === course.id) ? courses : [...courses, course],
    );
  }

  function deleteCourse(courseId: string): Promise<void> {
    return updateCourses((courses) => courses.filter(({ id }) => id !== courseId));
  }

  function deleteAllCourses(): Promise<void> {
    return runExclusive(async () => {
      await storage.deleteKeys([COURSES_KEY]);
      courses$.set([]);
      isCorrupt$.set(false);
    });
  }

  return {
    courses$,
    isCorrupt$,
    loadStatus$,
    loadCourses,
    /** Rejects if the stored value cannot be read. */
    readCourses: () => runExclusive(readCourses),
    addCourse,
    updateCourse,
    deleteCourse,
    deleteAllCourses,
  };
}

export type CourseRepository = ReturnType<typeof createCourseRepository>;
