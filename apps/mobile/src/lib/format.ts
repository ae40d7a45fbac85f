import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';

const LOCALE = 'en-US';
const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const GIGABYTE = 1024 * MEGABYTE;

const numberFormat = new Intl.NumberFormat(LOCALE, { maximumFractionDigits: 1 });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Uses binary units, as the file size limit does, and rounds up, so that a size above it reads as above it. */
export function formatByteSize(byteCount: number): string {
  if (byteCount >= GIGABYTE) return `${formatNumber(byteCount / GIGABYTE)} GB`;
  if (byteCount >= MEGABYTE) return `${formatNumber(Math.ceil((10 * byteCount) / MEGABYTE) / 10)} MB`;
  return `${formatNumber(Math.ceil(byteCount / KILOBYTE))} KB`;
}

function getYearFormat(date: Date, now: Date): 'numeric' | undefined {
  return date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
}

export function formatDate(date: Date, now: Date, month: 'short' | 'long' = 'short'): string {
  return date.toLocaleDateString(LOCALE, { month, day: 'numeric', year: getYearFormat(date, now) });
}

export function formatWeekdayDate(isoDate: string, now: Date, weekday: 'short' | 'long'): string {
  const date = parseISO(isoDate);
  return date.toLocaleDateString(LOCALE, {
    weekday,
    month: 'long',
    day: 'numeric',
    year: getYearFormat(date, now),
  });
}

export function formatMonth(date: Date, now: Date): string {
  return date.toLocaleDateString(LOCALE, { month: 'long', year: getYearFormat(date, now) });
}

export function formatTimeOfDay(minuteOfDay: number): string {
  const time = new Date(Date.UTC(1970, 0, 1, 0, minuteOfDay));
  return time.toLocaleTimeString(LOCALE, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' });
}

export function formatRelativeTime(isoTimestamp: string, now: Date): string {
  const date = new Date(isoTimestamp);
  const minuteCount = differenceInMinutes(now, date);
  const hourCount = differenceInHours(now, date);
  const dayCount = differenceInCalendarDays(now, date);

  if (minuteCount < 1) return 'Just now';
  if (hourCount < 1) return `${minuteCount} min ago`;
  if (hourCount < 24 || dayCount === 0) return `${formatCount(hourCount, 'hour')} ago`;
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < 7) return `${dayCount} days ago`;
  if (dayCount < 14) return 'Last week';
  return formatDate(date, now);
}

/** Returns the end of a sentence, such as "in 10 minutes" or "tomorrow". */
export function formatTimeUntil(isoTimestamp: string, now: Date): string {
  const date = new Date(isoTimestamp);
  const minuteCount = differenceInMinutes(date, now, { roundingMethod: 'ceil' });
  const hourCount = differenceInHours(date, now, { roundingMethod: 'round' });
  const dayCount = differenceInCalendarDays(date, now);

  if (minuteCount < 1) return 'now';
  if (minuteCount < 60) return `in ${formatCount(minuteCount, 'minute')}`;
  if (dayCount === 0) return `in ${formatCount(hourCount, 'hour')}`;
  if (dayCount === 1) return 'tomorrow';
  if (dayCount < 14) return `in ${dayCount} days`;
  return `on ${formatDate(date, now)}`;
}
