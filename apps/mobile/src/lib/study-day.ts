import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { formatIsoDate } from './calendar-date';

/** A session that continues past midnight belongs to the day on which it began. */
const DAY_START_HOUR = 4;

/** Returns the start, at 04:00 local time, of the study day `dayOffset` days after the one that contains `time`. */
export function getStudyDayStart(time: Date | string, dayOffset = 0): Date {
  const date = new Date(time);
  const dayOfMonth = date.getHours() < DAY_START_HOUR ? date.getDate() - 1 : date.getDate();
  return new Date(date.getFullYear(), date.getMonth(), dayOfMonth + dayOffset, DAY_START_HOUR);
}

/** Returns the study day that contains `time` as YYYY-MM-DD. */
export function getStudyDate(time: Date): string {
  return formatIsoDate(getStudyDayStart(time));
}

/** Returns 0 within one study day, and a negative count if `endTime` is in an earlier one. */
export function countStudyDays(startTime: Date | string, endTime: Date | string): number {
  return differenceInCalendarDays(getStudyDayStart(endTime), getStudyDayStart(startTime));
}
