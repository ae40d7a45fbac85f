import { getTheme } from '@/constants/themes';
import type { Flashcard, LessonRequest, LessonResponse } from '@/data/api/generated';

import photosynthesis from '../../../../dev/server/panelwise_dev/sample_lessons/photosynthesis.json';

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
  response: LessonResponse = photosynthesis.lesson,
): LessonResponse {
  const { characters } = getTheme(themeId);
  const getSpeakerName = (speaker: string) =>
    characters.find(({ role }) => role === speaker)?.name ?? speaker;
  return {
    ...response,
    panels: response.panels.map((panel) => ({
      ...panel,
      bubbles: panel.bubbles.map((bubble) => ({ ...bubble, speaker: getSpeakerName(bubble.speaker) })),
    })),
  };
}
