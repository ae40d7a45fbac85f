import type { BackupPreview } from '@/data/archive/backup-preview';
import type { RestoreProgress } from '@/data/archive/backup-restore';
import { formatCount } from '@/lib/format';
import { sumValues } from '@/lib/sum';

const UNCHANGED_MESSAGE = 'Your lessons haven’t changed.';

/** Returns, for example, "With 240 cards, 2 courses and your progress". */
function describeExtras(cardCount: number, courseCount: number): string {
  const counts = [
    ...(cardCount > 0 ? [formatCount(cardCount, 'card')] : []),
    ...(courseCount > 0 ? [formatCount(courseCount, 'course')] : []),
  ];
  return counts.length > 0 ? `With ${counts.join(', ')} and your progress` : 'With your progress';
}

export function hasAdditions({ newLessons, newCourses }: BackupPreview): boolean {
  return newLessons.length > 0 || newCourses.length > 0;
}

export function getPreviewTitle(preview: BackupPreview): string {
  const { newLessons, newCourses, storedCount, damagedCount, hasDamagedCourses } = preview;
  const hasDamage = damagedCount > 0 || hasDamagedCourses;
  if (!hasAdditions(preview)) return hasDamage ? 'Nothing to add' : 'Everything is already here';
  if (newLessons.length === 0) return formatCount(newCourses.length, 'new course');
  if (storedCount === 0) return formatCount(newLessons.length, 'new lesson');
  return `${newLessons.length} new, ${storedCount} already here`;
}

export function describeAdditions({ newLessons, newCourses }: BackupPreview) {
  if (newLessons.length === 0) return { label: `${formatCount(newCourses.length, 'course')} will be added` };
  const cardCount = sumValues(newLessons, (lesson) => lesson.cardCount);
  return {
    label: `${formatCount(newLessons.length, 'lesson')} will be added`,
    description: describeExtras(cardCount, newCourses.length),
  };
}

/** `lessonCount` counts the damaged lessons found so far. Returns `null` if nothing is damaged. */
export function describeDamage(preview: BackupPreview, lessonCount: number): string | null {
  const otherParts = [preview.hasDamagedCourses && 'courses', preview.hasDamagedSettings && 'settings']
    .filter(Boolean)
    .join(' and ');
  if (lessonCount === 0) return otherParts ? `The backup’s ${otherParts} were damaged` : null;
  if (!otherParts) return `${formatCount(lessonCount, 'lesson was', 'lessons were')} damaged`;
  return `${formatCount(lessonCount, 'lesson')} and the backup’s ${otherParts} were damaged`;
}

export function describeResult(
  { newLessons, newCourses, storedCount }: BackupPreview,
  progress: RestoreProgress,
) {
  if (newLessons.length === 0) {
    return {
      title: `${formatCount(newCourses.length, 'course is', 'courses are')} back`,
      message: UNCHANGED_MESSAGE,
    };
  }
  const { addedCount, cardCount, doneCount } = progress;
  const remainingCount = newLessons.length - doneCount;
  const lines = [
    addedCount > 0 ? `${describeExtras(cardCount, newCourses.length)}.` : UNCHANGED_MESSAGE,
    storedCount > 0 && `${formatCount(storedCount, 'other was', 'others were')} already here.`,
    remainingCount > 0 && `Restore again to add the remaining ${remainingCount}.`,
  ];
  return {
    title:
      addedCount > 0
        ? `${formatCount(addedCount, 'lesson is', 'lessons are')} back`
        : 'No lessons were added',
    message: lines.filter(Boolean).join('\n'),
  };
}
