import type { CourseRepository } from '@/data/courses/course-repository';
import { type Course, COURSES_FORMAT } from '@/data/courses/course-schemas';
import { AppError, ignoreErrorCodes } from '@/data/errors/app-error';
import type { LessonRepository } from '@/data/lessons/lesson-repository';

import { COURSES_ENTRY } from './archive-format';
import type { ArchiveReader } from './archive-reader';
import { type CoverPreview, readCoverPreview } from './cover-preview';
import { validateCourses } from './lesson-validation';

const COVER_COUNT = 3;

export interface BackupPreview {
  createdAt: string;
  sizeBytes: number;
  lessonCount: number;
  /** The lessons that are not on this phone, oldest first. */
  newLessons: { lessonIndex: number; cardCount: number }[];
  newCourses: Course[];
  storedCount: number;
  /** Images are checked only during the restore, which can find more. */
  damagedCount: number;
  /** Of the newest lessons that would be added. */
  covers: CoverPreview[];
}

/** Damaged courses do not block the lessons, which then belong to no course. */
async function readNewCourses(archive: ArchiveReader, courseRepository: CourseRepository): Promise<Course[]> {
  const courses = await archive
    .readValue(COURSES_ENTRY, COURSES_FORMAT)
    .then(validateCourses)
    .catch(ignoreErrorCodes('data_corrupt'));
  const storedIds = (await courseRepository.readCourses()).map(({ id }) => id);
  return courses?.filter(({ id }) => !storedIds.includes(id)) ?? [];
}

/** Validates the text of every lesson. Rejects if any is from a newer version, or if all are damaged. */
export async function readBackupPreview(
  archive: ArchiveReader,
  repository: LessonRepository,
  courseRepository: CourseRepository,
): Promise<BackupPreview> {
  const { createdAt, lessons } = archive.manifest;
  const newLessons: BackupPreview['newLessons'] = [];
  let storedCount = 0;
  let damagedCount = 0;
  for (const lessonIndex of lessons.keys()) {
    const values = await archive.readLessonValues(lessonIndex).catch(ignoreErrorCodes('data_corrupt'));
    if (!values) damagedCount += 1;
    else if (repository.isLessonStored(values.record.id)) storedCount += 1;
    else newLessons.push({ lessonIndex, cardCount: values.deck?.cards.length ?? 0 });
  }
  if (damagedCount === lessons.length) {
    throw new AppError('data_corrupt', `all lessons are damaged, lessonCount=${lessons.length}`);
  }

  const coverLessons = newLessons.slice(-COVER_COUNT).toReversed();
  const covers = await Promise.all(
    coverLessons.map(({ lessonIndex }) => readCoverPreview(archive, lessonIndex)),
  );
  return {
    createdAt,
    sizeBytes: archive.sizeBytes,
    lessonCount: lessons.length,
    newLessons,
    newCourses: await readNewCourses(archive, courseRepository),
    storedCount,
    damagedCount,
    covers,
  };
}
