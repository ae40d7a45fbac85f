import { type Course, COURSES_FORMAT } from '@/data/courses/course-schemas';
import { serializeStoredValue } from '@/data/storage/stored-value';

import type { Device } from './device';

/** Stores the courses. The app reads them at its next launch. */
export function seedCourses(device: Device, seeds: Omit<Course, 'quotaOverride'>[]): Promise<void> {
  const courses = seeds.map((seed) => ({ ...seed, quotaOverride: null }));
  return device.writeValues({ courses: serializeStoredValue(COURSES_FORMAT, courses) });
}
