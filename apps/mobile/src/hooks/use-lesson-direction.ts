import { createContext, use } from 'react';

import { getLanguageDirection, type TextDirection } from '@/lib/text';

/** The language of the lesson on screen; empty outside a lesson. `Text` takes its direction from it. */
export const LanguageTagContext = createContext('');

export function useLessonDirection(): TextDirection {
  return getLanguageDirection(use(LanguageTagContext));
}
