import type { GenerationState } from '@/data/generation/generation-state';
import { hasContent, type LessonContent, PROGRESS_STEPS } from '@/data/lessons/lesson-schemas';
import { formatCount } from '@/lib/format';

/** Indexed by `PROGRESS_STEPS`. */
export const STEP_LABELS = ['Reading', 'Structuring', 'Writing story', 'Drawing panels'];

export const STEP_STATUS_LABELS = {
  done: 'Done',
  running: 'In progress',
  retrying: 'Trying again',
  paused: 'Paused',
  interrupted: 'Interrupted',
  failed: 'Stopped',
  pending: 'Waiting',
};

export interface StepDescription {
  label: string;
  status: keyof typeof STEP_STATUS_LABELS;
  detail?: string;
  /** From 0 to 1, for a running step whose progress is measurable. */
  progress?: number;
}

export function countFailedPanels(content: LessonContent | undefined): number {
  return content?.panels.filter((panel) => panel.imageStatus === 'failed').length ?? 0;
}

function getStepStatus(step: number, state: GenerationState): StepDescription['status'] {
  const { phase, record, retryCode } = state;
  if (phase === 'ready' || step < state.step) return 'done';
  // Panels are drawn while the rest of the content is written.
  const hasStarted = step === state.step || hasContent(record);
  if (!hasStarted || phase === 'at_risk') return 'pending';
  return phase === 'running' && step === state.step && retryCode ? 'retrying' : phase;
}

function describeDrawing({ record }: GenerationState, content: LessonContent | undefined) {
  const { drawnPanelCount, panelCount } = record;
  const failedCount = countFailedPanels(content);
  return {
    detail: `${failedCount > 0 ? `${failedCount} failed · ` : ''}${drawnPanelCount}/${panelCount}`,
    progress: drawnPanelCount / panelCount,
  };
}

function describeProgress(step: number, state: GenerationState, content: LessonContent | undefined) {
  const { record, uploadFraction } = state;
  if (step === PROGRESS_STEPS.reading && record.sourceType !== 'prompt' && uploadFraction < 1) {
    return { detail: `Uploading ${Math.floor(uploadFraction * 100)}%`, progress: uploadFraction };
  }
  if (step === PROGRESS_STEPS.writing && hasContent(record)) {
    return { detail: `${formatCount(record.panelCount, 'panel')} so far` };
  }
  return step === PROGRESS_STEPS.drawing ? describeDrawing(state, content) : {};
}

function describeResult(step: number, state: GenerationState, content: LessonContent | undefined) {
  if (!content || !state.record.isContentComplete) return undefined;
  if (step === PROGRESS_STEPS.structuring) return formatCount(content.sections.length, 'chapter');
  if (step === PROGRESS_STEPS.writing) return formatCount(content.panels.length, 'panel');
  return step === PROGRESS_STEPS.drawing ? describeDrawing(state, content).detail : undefined;
}

/** `content` is `undefined` until it is loaded. */
export function describeSteps(state: GenerationState, content: LessonContent | undefined): StepDescription[] {
  return STEP_LABELS.map((label, step) => {
    const status = getStepStatus(step, state);
    if (status === 'done') return { label, status, detail: describeResult(step, state, content) };
    if (status === 'running') return { label, status, ...describeProgress(step, state, content) };
    if (status === 'pending') return { label, status };
    // Only the step that failed is marked: the saved panels are still drawn.
    if (status === 'failed' && step > state.step) {
      return { label, status: 'pending', detail: describeDrawing(state, content).detail };
    }
    return { label, status, detail: STEP_STATUS_LABELS[status] };
  });
}
