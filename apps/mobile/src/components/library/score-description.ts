import type { LessonRecord } from '@/data/lessons/lesson-schemas';
import { formatCount } from '@/lib/format';

/** Returns `null` before the first answer. It is a fraction only once every question is answered. */
export function describeScore({
  answerCount,
  correctAnswerCount,
  questionCount,
}: Pick<LessonRecord, 'answerCount' | 'correctAnswerCount' | 'questionCount'>) {
  if (answerCount === 0) return null;
  if (answerCount < questionCount) {
    const unansweredCount = questionCount - answerCount;
    return {
      label: `${correctAnswerCount} right, ${unansweredCount} to try`,
      'aria-label': `${formatCount(correctAnswerCount, 'question')} right, ${unansweredCount} to try`,
    };
  }
  return {
    label: `${correctAnswerCount}/${questionCount} right`,
    'aria-label': `${correctAnswerCount} of ${formatCount(questionCount, 'question')} right`,
  };
}
