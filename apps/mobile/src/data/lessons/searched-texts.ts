import { foldText } from '@/lib/fold-text';

import type { LessonContent } from './lesson-schemas';
import { type LessonText, type LessonTextKind, listLessonTexts } from './lesson-texts';

/** The texts that the viewer always shows. Of equally good matches, the earlier kind is quoted. */
export const SEARCHED_KINDS = [
  'keyTerm',
  'bodyText',
  'heading',
  'figure',
  'definition',
  'caption',
  'bubble',
  'summary',
  'question',
  'choice',
  'omittedTopic',
  'sourceError',
] as const satisfies LessonTextKind[];

export interface SearchedText extends LessonText {
  kind: (typeof SEARCHED_KINDS)[number];
}

const SEARCHED_KIND_SET = new Set<LessonTextKind>(SEARCHED_KINDS);

export function listSearchedTexts(content: LessonContent): SearchedText[] {
  return listLessonTexts({ content }).filter((text): text is SearchedText =>
    SEARCHED_KIND_SET.has(text.kind),
  );
}

/** Returns the one string that a query is compared with. It is stored, in `FOLDED_CONTENT_FORMAT`. */
export function foldContent(content: LessonContent): string {
  return listSearchedTexts(content)
    .map(({ text }) => foldText(text))
    .join('\n');
}
