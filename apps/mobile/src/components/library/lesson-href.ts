import type { Href } from 'expo-router';

import { hasContent, type LessonRecord } from '@/data/lessons/lesson-schemas';

/** The viewer once the content exists; until then Generating, which also explains a failure. */
export function getLessonHref(record: LessonRecord): Href {
  return hasContent(record) ? `/lesson/${record.id}` : `/lesson/${record.id}/generating`;
}
