import { createLessonContent } from '@/data/generation/content-parts';
import { createSampleResponse } from '@tests/support/sample-response';

import { estimateReadingMinutes, formatSourcePages, getOutline } from './lesson-outline';
import type { SourceFormat } from './request-schemas';

const { sections, panels } = createLessonContent('lesson', createSampleResponse());

it('groups panel indexes by section', () => {
  const outline = getOutline(sections, panels);

  expect(outline.map((entry) => entry.panelIndexes.join())).toEqual(['0,1', '2,3,4,5', '6,7,8', '9,10,11']);
});

it.each([
  { panelCount: 1, expectedMinutes: 1 },
  { panelCount: 12, expectedMinutes: 4 },
])('estimates $expectedMinutes min for $panelCount panels', ({ panelCount, expectedMinutes }) => {
  expect(estimateReadingMinutes(panels.slice(0, panelCount))).toBe(expectedMinutes);
});

it.each<[number[], SourceFormat | null, string | null]>([
  [[3], 'pdf', 'Page 3'],
  [[1, 2], 'pdf', 'Pages 1–2'],
  [[10, 2, 9, 2, 1, 5], 'pdf', 'Pages 1–2, 5, 9–10'],
  [[4, 5, 6], 'pptx', 'Slides 4–6'],
  [[2], 'photos', 'Photo 2'],
  [[], 'pdf', null],
  [[1], null, null],
])('formats sourcePages=%j of %s as %s', (sourcePages, sourceFormat, expectedLabel) => {
  expect(formatSourcePages(sourcePages, sourceFormat)).toBe(expectedLabel);
});
