import type { AppErrorCode } from '@/data/errors/app-error';
import { describeErrorCode } from '@/data/errors/error-descriptions';
import type { GenerationState } from '@/data/generation/generation-state';
import { hasContent, PROGRESS_STEPS } from '@/data/lessons/lesson-schemas';
import { formatCount } from '@/lib/format';

interface StatusDescription {
  title: string;
  errorMessage?: string;
  advice: string;
}

interface ImageProblems {
  failedPanelCount: number;
  imageRetryCode: AppErrorCode | null;
}

/** Says why the app is retrying. The message for `rate_limited` would tell the learner to retry too. */
export function describeRetryCause(retryCode: AppErrorCode): string {
  const { label, message } = describeErrorCode(retryCode);
  return retryCode === 'rate_limited' ? label : message;
}

function describeStep({ step, record }: GenerationState): StatusDescription {
  if (record.isContentComplete) {
    return { title: 'Your story is ready', advice: 'Start now. The pictures fill in as you read.' };
  }
  if (hasContent(record)) {
    return { title: 'Your story has begun', advice: 'Start now. We’ll write the rest as you read.' };
  }
  const advice = 'You can look around the app while we work.';
  if (step === PROGRESS_STEPS.writing) return { title: 'Writing your story', advice };
  if (step === PROGRESS_STEPS.structuring) return { title: 'Planning your lesson', advice };
  return { title: record.sourceType === 'prompt' ? 'Reading your request' : 'Reading your notes', advice };
}

export function describeStatus(
  state: GenerationState,
  { failedPanelCount, imageRetryCode }: ImageProblems,
): StatusDescription {
  const { phase, record } = state;
  if (phase === 'failed') {
    const { message, advice } = describeErrorCode(record.errorCode);
    return { title: 'We couldn’t finish', errorMessage: message, advice };
  }
  if (phase === 'paused') {
    return { title: 'Paused while offline', advice: 'We’ll carry on once you’re back online.' };
  }
  if (phase === 'interrupted') {
    return { title: 'Not finished yet', advice: 'Resume to pick up where we left off.' };
  }

  const { title, advice } = describeStep(state);
  const retryCode = state.retryCode ?? imageRetryCode;
  if (retryCode) {
    return {
      title,
      errorMessage: describeRetryCause(retryCode),
      advice: 'We’re trying again for you.',
    };
  }
  if (failedPanelCount > 0) {
    const errorMessage = `${formatCount(failedPanelCount, 'picture')} couldn’t be drawn`;
    return { title, errorMessage, advice: 'You can read now, and tap Redraw in the comic.' };
  }
  return { title, advice };
}
