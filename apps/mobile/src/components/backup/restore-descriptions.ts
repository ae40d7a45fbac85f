import { sum } from 'd3-array';

import type { BackupPreview } from '@/data/archive/backup-preview';
import type { RestoreProgress } from '@/data/archive/backup-restore';
import { formatCount } from '@/lib/format';

/** Returns, for example, "With 240 cards, 2 courses and your progress". */
function describeExtras(cardCount: number, courseCount: number): string {
  const counts = [
    ...(cardCount > 0 ? [formatCount(cardCount, 'card')] : []),
    ...(courseCount > 0 ? [formatCount(courseCount, 'course')] : []),
  ];
  return counts.length > 0 ? `With ${counts.join(', ')} and your progress` : 'With your progress';
}

export function getPreviewTitle({ newLessons, storedCount, damagedCount }: BackupPreview): string {
  if (newLessons.length === 0) return damagedCount > 0 ? 'Nothing to add' : 'Everything is already here';
  if (storedCount === 0) return formatCount(newLessons.length, 'new lesson');
  return `${newLessons.length} new, ${storedCount} already here`;
}

export function describeAdditions({ newLessons }: BackupPreview) {
  return {
    label: `${formatCount(newLessons.length, 'lesson')} will be added`,
    description: describeExtras(
      sum(newLessons, (lesson) => lesson.cardCount),
      0,
    ),
  };
}

export function describeResult({ newLessons, storedCount }: BackupPreview, progress: RestoreProgress) {
  const { addedCount, cardCount, doneCount } = progress;
  const remainingCount = newLessons.length - doneCount;
  const lines = [
    addedCount > 0 ? `${describeExtras(cardCount, 0)}.` : 'Your lessons haven’t changed.',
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
