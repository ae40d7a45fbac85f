import type { CourseRepository } from '@/data/courses/course-repository';
import { type Course, COURSES_FORMAT } from '@/data/courses/course-schemas';
import { AppError, ignoreErrorCodes } from '@/data/errors/app-error';
import type { LessonRepository } from '@/data/lessons/lesson-repository';
import { type Settings, SETTINGS_FORMAT } from '@/data/settings/settings-store';

import { COURSES_ENTRY, SETTINGS_ENTRY } from './archive-format';
import type { ArchiveReader, CoverPreview } from './archive-reader';
import { validateCourses } from './lesson-validation';

const COVER_COUNT = 3;

export interface BackupPreview {
  createdAt: string;
  sizeBytes: number;
  lessonCount: number;
  /** The lessons that are not on this phone, oldest first. */
  newLessons: { lessonIndex: number; cardCount: number }[];
  newCourses: Course[];
  /** `undefined` if they are damaged. */
  settings: Settings | undefined;
  storedCount: number;
  /** Images are checked only during the restore, which can find more. */
  damagedCount: number;
  /** They do not block the lessons, which then belong to no course. */
  hasDamagedCourses: boolean;
  /** False unless the Library is empty, because only then are settings restored. */
  hasDamagedSettings: boolean;
  /** Of the newest lessons that would be added. */
  covers: CoverPreview[];
}

/** Validates the text of every lesson. Rejects if any is from a newer version, or if all are damaged. */
export async function readBackupPreview(
  archive: ArchiveReader,
  repository: LessonRepository,
  courseRepository: CourseRepository,
): Promise<BackupPreview> {
  const ignoreCorruption = ignoreErrorCodes('data_corrupt');
  const { createdAt, lessons } = archive.manifest;
  const newLessons: BackupPreview['newLessons'] = [];
  let storedCount = 0;
  let damagedCount = 0;
  for (const lessonIndex of lessons.keys()) {
    const values = await archive.readLessonValues(lessonIndex).catch(ignoreCorruption);
    if (!values) damagedCount += 1;
    else if (repository.isLessonStored(values.record.id)) storedCount += 1;
    else newLessons.push({ lessonIndex, cardCount: values.deck?.cards.length ?? 0 });
  }
  if (damagedCount === lessons.length) {
    throw new AppError('data_corrupt', `all lessons are damaged, lessonCount=${lessons.length}`);
  }

  const coverLessons = newLessons.slice(-COVER_COUNT).toReversed();
  const covers = await Promise.all(coverLessons.map(({ lessonIndex }) => archive.readCover(lessonIndex)));
  const settings = await archive.readValue(SETTINGS_ENTRY, SETTINGS_FORMAT).catch(ignoreCorruption);
  const courses = await archive
    .readValue(COURSES_ENTRY, COURSES_FORMAT)
    .then(validateCourses)
    .catch(ignoreCorruption);
  const storedCourseIds = (await courseRepository.readCourses()).map(({ id }) => id);
  return {
    createdAt,
    sizeBytes: archive.sizeBytes,
    lessonCount: lessons.length,
    newLessons,
    newCourses: courses?.filter(({ id }) => !storedCourseIds.includes(id)) ?? [],
    settings,
    storedCount,
    damagedCount,
    hasDamagedCourses: !courses,
    hasDamagedSettings: !settings && repository.countStoredLessons() === 0,
    covers,
  };
}
