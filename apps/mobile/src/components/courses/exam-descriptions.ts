import { countDaysUntil } from '@/lib/calendar-date';
import { formatCount } from '@/lib/format';

/** Returns the end of a phrase that starts with "Exam". */
export function describeExamDistance(examDate: string, now: Date): string {
  const dayCount = countDaysUntil(examDate, now);
  if (dayCount < 0) return 'over';
  if (dayCount === 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `in ${formatCount(dayCount, 'day')}`;
}

/** Returns `text`, followed by " · Exam in 9 days" if there is an exam. */
export function appendExamDistance(text: string, examDate: string | null, now: Date): string {
  return examDate === null ? text : `${text} · Exam ${describeExamDistance(examDate, now)}`;
}
