import { getTheme } from '@/constants/themes';
import type { Flashcard, LessonRequest, LessonResponse, Panel, Section } from '@/data/api/generated';

import photosynthesis from '../fixtures/lessons/photosynthesis.json';

type WithOptional<Value, Key extends keyof Value> = Omit<Value, Key> & Partial<Pick<Value, Key>>;

/** A response whose shots, figures, key terms, questions and source notes may be omitted. */
export interface PlainResponse extends WithOptional<
  Omit<LessonResponse, 'sections' | 'panels'>,
  'omittedTopics' | 'sourceErrors'
> {
  sections: WithOptional<Section, 'keyTerms' | 'question'>[];
  panels: WithOptional<Panel, 'shot' | 'figure'>[];
}

export const LESSON_REQUEST: LessonRequest = {
  source: { type: 'prompt', text: photosynthesis.prompt },
  themeId: 'pirates',
  storyVoice: getTheme('pirates').storyVoice,
  characters: getTheme('pirates').characters,
};

export const SAMPLE_CARDS: Flashcard[] = photosynthesis.cards;

/** Replaces the roles in `response` with the cast of `themeId`. The default content has 4 sections and 12 panels. */
export function createSampleResponse(
  themeId = 'pirates',
  response: PlainResponse = photosynthesis.lesson,
): LessonResponse {
  const { characters } = getTheme(themeId);
  const getSpeakerName = (speaker: string) =>
    characters.find(({ role }) => role === speaker)?.name ?? speaker;
  return {
    omittedTopics: [],
    sourceErrors: [],
    ...response,
    sections: response.sections.map((section) => ({ keyTerms: [], question: null, ...section })),
    panels: response.panels.map((panel) => ({
      shot: 'two_shot',
      figure: null,
      ...panel,
      bubbles: panel.bubbles.map((bubble) => ({ ...bubble, speaker: getSpeakerName(bubble.speaker) })),
    })),
  };
}
