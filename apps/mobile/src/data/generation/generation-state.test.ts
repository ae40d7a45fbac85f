import { generateLesson, getRecord, launchApp } from '@tests/support/test-app';

import { getGenerationState, isRequestRejected } from './generation-state';

it.each([
  ['source_missing', true],
  ['safety', true],
  ['unavailable', false],
])('a partly written lesson with errorCode=%s has isRequestRejected=%s', async (errorCode, expected) => {
  const app = await launchApp();
  const readyRecord = getRecord(app, await generateLesson(app))!;

  const state = getGenerationState(
    { ...readyRecord, status: 'failed', errorCode, isContentComplete: false },
    null,
    true,
  );

  expect(isRequestRejected(state)).toBe(expected);
});
