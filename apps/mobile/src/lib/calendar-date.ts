import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Returns the local date of `time` as YYYY-MM-DD. */
export function formatIsoDate(time: Date): string {
  return formatISO(time, { representation: 'date' });
}

/** Counts local midnights, so it is 0 on `isoDate` and negative after it. */
export function countDaysUntil(isoDate: string, now: Date): number {
  return differenceInCalendarDays(parseISO(isoDate), now);
}

export function isPastDate(isoDate: string | null, now: Date): boolean {
  return isoDate !== null && isoDate < formatIsoDate(now);
}
