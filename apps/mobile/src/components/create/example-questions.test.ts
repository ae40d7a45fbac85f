import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { EXAMPLE_QUESTIONS } from './example-questions';

const drawnLessons = globSync(join(__dirname, '../../../../../dev/lessons/*/lesson.json')).map((path) => {
  const { prompt, themeId } = JSON.parse(readFileSync(path, 'utf8'));
  return { prompt, themeId };
});

it.each(EXAMPLE_QUESTIONS)('has a drawn lesson for "$prompt" in $themeId', (question) => {
  expect(drawnLessons).toContainEqual(question);
});
