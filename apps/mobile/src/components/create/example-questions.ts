/** Selecting a question also selects its theme. */
export const EXAMPLE_QUESTIONS = [
  { prompt: 'Explain photosynthesis', themeId: 'pirates' },
  { prompt: 'Why did Rome fall?', themeId: 'detective' },
  { prompt: 'How do black holes form?', themeId: 'space' },
  { prompt: 'How do I solve a quadratic?', themeId: 'anime' },
  { prompt: 'Explain supply and demand', themeId: 'tiny-cats' },
];

export type ExampleQuestion = (typeof EXAMPLE_QUESTIONS)[number];
