import { countDaysUntil } from '@/lib/calendar-date';
import { formatCount, formatNumber } from '@/lib/format';

export interface CourseLettering {
  headline: string;
  subline: string;
}

export function getProgressLettering(finishedCount: number, lessonCount: number): CourseLettering {
  if (lessonCount === 0) return { headline: 'Let’s go!', subline: 'No lessons yet' };
  return {
    headline: `${formatNumber(finishedCount)} of ${formatNumber(lessonCount)}`,
    subline: lessonCount === 1 ? 'lesson finished' : 'lessons finished',
  };
}

export function getCountdownLettering(examDate: string, now: Date): CourseLettering {
  const dayCount = countDaysUntil(examDate, now);
  if (dayCount < 0) return { headline: 'All done!', subline: 'Time for a break' };
  if (dayCount === 0) return { headline: 'Today', subline: 'Good luck!' };
  if (dayCount === 1) return { headline: 'Tomorrow', subline: 'Almost there' };
  return { headline: formatCount(dayCount, 'day'), subline: 'to go' };
}
