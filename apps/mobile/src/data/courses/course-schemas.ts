import { z } from 'zod';

import type { StoredFormat } from '@/data/storage/stored-value';

export const MAX_COURSE_NAME_LENGTH = 40;

/** How much new material one day's plan holds. */
const dailyQuotaSchema = z.object({
  lessonCount: z.int(),
  newCardCount: z.int(),
  deckCount: z.int(),
});

/** Applies on the study day `date`, for as long as the course has `courseLessonCount` complete lessons. */
const quotaOverrideSchema = dailyQuotaSchema.extend({ date: z.iso.date(), courseLessonCount: z.int() });

/** A lesson belongs to the course that its record's `courseId` names. */
const courseSchema = z.object({
  id: z.string(),
  name: z.string().trim().min(1).max(MAX_COURSE_NAME_LENGTH),
  /** A calendar date in whichever time zone the phone is in. */
  examDate: z.iso.date().nullable(),
  /** Set when a lesson leaves the course, so that new steps never replace its completed ones that day. */
  quotaOverride: quotaOverrideSchema.nullable(),
});

export type DailyQuota = z.infer<typeof dailyQuotaSchema>;
export type Course = z.infer<typeof courseSchema>;
export type CourseFields = Pick<Course, 'name' | 'examDate'>;

/** Oldest first. */
export const COURSES_FORMAT: StoredFormat<Course[]> = { schema: z.array(courseSchema), upgrades: [] };
