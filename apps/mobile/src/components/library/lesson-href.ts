import type { Href } from 'expo-router';

import { hasStory, type LessonRecord } from '@/data/lessons/lesson-schemas';

/** The viewer once the story exists; until then Generating, which also explains a failure. */
export function getLessonHref(record: LessonRecord): Href {
  return hasStory(record) ? `/lesson/${record.id}` : `/lesson/${record.id}/generating`;
}
