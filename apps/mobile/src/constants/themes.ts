import { z } from 'zod';

import themeDefinitions from './theme-definitions.json';

const themeSchema = z.object({
  id: z.string(),
  name: z.string(),
  styleBlurb: z.string(),
  primaryColor: z.string(),
  tintColor: z.string(),
  characters: z.array(
    z.object({ name: z.string(), role: z.enum(['guide', 'learner']), appearance: z.string() }),
  ),
  imagePrompt: z.string(),
  storyVoice: z.string(),
});

export type Theme = z.infer<typeof themeSchema>;
export type CharacterRole = Theme['characters'][number]['role'];

/** The bundled themes, in picker order. */
export const THEMES = z.tuple([themeSchema], themeSchema).parse(themeDefinitions);

export const DEFAULT_THEME = THEMES[0];

/** A lesson restored from a later app version can name a theme that this version does not bundle. */
export function getTheme(themeId: string): Theme {
  return THEMES.find((theme) => theme.id === themeId) ?? DEFAULT_THEME;
}
