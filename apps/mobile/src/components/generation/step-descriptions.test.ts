import { createLessonContent } from '@/data/generation/content-parts';
import type { GenerationState } from '@/data/generation/generation-state';
import { type LessonRecord, PROGRESS_STEPS } from '@/data/lessons/lesson-schemas';
import { createSampleResponse } from '@tests/support/sample-response';

import { describeSteps } from './step-descriptions';

const CONTENT = createLessonContent('lesson', createSampleResponse());
const EMPTY_RECORD = { sourceType: 'file', panelCount: 0, drawnPanelCount: 0 } as LessonRecord;
const WRITTEN_RECORD = { ...EMPTY_RECORD, panelCount: 12, drawnPanelCount: 3, isContentComplete: true };

function createState(changes: Partial<GenerationState>): GenerationState {
  return {
    record: EMPTY_RECORD,
    phase: 'running',
    step: PROGRESS_STEPS.reading,
    uploadFraction: 1,
    retryCode: null,
    isDiscardable: true,
    ...changes,
  };
}

function listStatuses(changes: Partial<GenerationState>) {
  return describeSteps(createState(changes), undefined).map(({ status }) => status);
}

it.each([
  [{}, 'running'],
  [{ retryCode: 'unavailable' }, 'retrying'],
  [{ phase: 'paused' }, 'paused'],
  [{ phase: 'failed' }, 'failed'],
] as const)('with %j, marks only the current step as %s', (changes, expectedStatus) => {
  const statuses = listStatuses({ step: PROGRESS_STEPS.writing, ...changes });

  expect(statuses).toEqual(['done', 'done', expectedStatus, 'pending']);
});

it('runs Drawing while the rest of the content is written', () => {
  const record = { ...EMPTY_RECORD, panelCount: 4 };

  expect(listStatuses({ step: PROGRESS_STEPS.writing, record })).toEqual([
    'done',
    'done',
    'running',
    'running',
  ]);
});

it('counts failed images beside the drawn ones', () => {
  const state = createState({ step: PROGRESS_STEPS.drawing, record: WRITTEN_RECORD });
  const panels = CONTENT.panels.with(0, { ...CONTENT.panels[0]!, imageStatus: 'failed' });

  expect(describeSteps(state, { ...CONTENT, panels }).at(-1)?.detail).toBe('1 failed · 3/12');
});
