/** `search` holds the folded content, and `dirty` the journal of an unfinished update. */
const LESSON_KEY_TYPES = ['record', 'content', 'search', 'cards', 'dirty'] as const;

/** `tombstone` marks an unfinished addition or deletion, so it is deleted after the other keys. */
type LessonKeyType = (typeof LESSON_KEY_TYPES)[number] | 'tombstone';

export const LESSONS_DIRECTORY = 'lessons';
export const SOURCE_FILE_NAME = 'source';
export const IMAGE_EXTENSION = '.webp';

export function getLessonKey(lessonId: string, keyType: LessonKeyType): string {
  return `lesson:${lessonId}:${keyType}`;
}

export function listLessonKeys(lessonId: string): string[] {
  return LESSON_KEY_TYPES.map((keyType) => getLessonKey(lessonId, keyType));
}

/** Returns the IDs of the lessons that have a key of `keyType`, or any key if it is omitted. */
export function findLessonIds(keys: readonly string[], keyType?: LessonKeyType): string[] {
  const suffix = keyType ? `:${keyType}` : '';
  const lessonIds = new Set<string>();
  for (const key of keys) {
    if (!key.endsWith(suffix)) continue;
    const [namespace, lessonId] = key.split(':');
    if (namespace === 'lesson' && lessonId) lessonIds.add(lessonId);
  }
  return [...lessonIds];
}

export function getLessonDirectory(lessonId: string): string {
  return `${LESSONS_DIRECTORY}/${lessonId}`;
}

export function getLessonFilePath(lessonId: string, fileName: string): string {
  return `${getLessonDirectory(lessonId)}/${fileName}`;
}
