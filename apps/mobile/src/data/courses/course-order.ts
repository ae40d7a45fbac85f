import { isPastDate } from '@/lib/calendar-date';

import type { Course } from './course-schemas';

/** Nearest exam first, then undated courses, then the most recently passed. */
export function sortCourses(courses: Course[], now: Date): Course[] {
  const datedCourses = courses
    .filter((course): course is Course & { examDate: string } => course.examDate !== null)
    .sort((first, second) => Date.parse(first.examDate) - Date.parse(second.examDate));
  return [
    ...datedCourses.filter(({ examDate }) => !isPastDate(examDate, now)),
    ...courses.filter(({ examDate }) => examDate === null),
    ...datedCourses.filter(({ examDate }) => isPastDate(examDate, now)).reverse(),
  ];
}
