import type { GenerationState } from '@/data/generation/generation-state';
import { PROGRESS_STEPS } from '@/data/lessons/lesson-schemas';
import { formatCount } from '@/lib/format';

/** Indexed by `PROGRESS_STEPS`. */
export const STEP_LABELS = ['Reading', 'Structuring', 'Writing story', 'Drawing panels'];

export const STEP_STATUS_LABELS = {
  done: 'Done',
  running: 'In progress',
  paused: 'Paused',
  interrupted: 'Interrupted',
  failed: 'Stopped',
  pending: 'Not started',
};

export interface StepDescription {
  label: string;
  status: keyof typeof STEP_STATUS_LABELS;
  detail?: string;
  /** From 0 to 1, for a running step whose progress is measurable. */
  progress?: number;
}

function describeProgress({ step, uploadFraction, record }: GenerationState) {
  if (step === PROGRESS_STEPS.reading && record.sourceType === 'file' && uploadFraction < 1) {
    return { detail: `Uploading ${Math.floor(uploadFraction * 100)}%`, progress: uploadFraction };
  }
  if (step === PROGRESS_STEPS.drawing) {
    const { drawnPanelCount, panelCount } = record;
    return { detail: `${drawnPanelCount}/${panelCount}`, progress: drawnPanelCount / panelCount };
  }
  return {};
}

function describeResult(step: number, sectionCount: number, panelCount: number): string | undefined {
  if (step === PROGRESS_STEPS.structuring && sectionCount > 0) return formatCount(sectionCount, 'chapter');
  return step === PROGRESS_STEPS.writing ? formatCount(panelCount, 'panel') : undefined;
}

/** `sectionCount` is 0 until the content is loaded. */
export function describeSteps(state: GenerationState, sectionCount: number): StepDescription[] {
  const { phase, record } = state;
  return STEP_LABELS.map((label, step) => {
    if (phase === 'ready' || step < state.step) {
      return { label, status: 'done', detail: describeResult(step, sectionCount, record.panelCount) };
    }
    if (step > state.step || phase === 'at_risk') return { label, status: 'pending' };
    if (phase === 'running') return { label, status: phase, ...describeProgress(state) };
    return { label, status: phase, detail: STEP_STATUS_LABELS[phase] };
  });
}
