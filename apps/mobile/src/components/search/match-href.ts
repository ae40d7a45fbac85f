import type { Href } from 'expo-router';

import type { SearchedText } from '@/data/lessons/searched-texts';
import type { SearchQuery } from '@/data/search/search-query';

function getTargetParams({ kind, sectionId, panelIndex }: SearchedText) {
  switch (kind) {
    case 'heading':
    case 'bodyText':
      return { mode: 'transcript', sectionId };
    case 'caption':
    case 'bubble':
      return { mode: 'comic', panelIndex };
    case 'figure':
      return { mode: 'comic', panelIndex, anchor: 'figure' };
    case 'question':
    case 'choice':
      return { mode: 'comic', sectionId, anchor: 'question' };
    case 'summary':
      return { mode: 'summary' };
    case 'keyTerm':
    case 'definition':
      return { mode: 'summary', anchor: 'keyTerms' };
    case 'omittedTopic':
      return { mode: 'summary', anchor: 'omittedTopics' };
    case 'sourceError':
      return { mode: 'summary', anchor: 'sourceErrors' };
  }
}

/** Opens the viewer at the part that shows `text`, with the match of `query` marked. */
export function getMatchHref(lessonId: string, text: SearchedText, query: SearchQuery): Href {
  return {
    pathname: '/lesson/[lessonId]',
    params: { lessonId, ...getTargetParams(text), query: query.terms.join(' ') },
  };
}
