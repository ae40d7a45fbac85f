import { getTheme } from '@/constants/themes';
import { AppError } from '@/data/errors/app-error';
import type { LessonRepository } from '@/data/lessons/lesson-repository';
import type { Services } from '@/services/services';

/** Returns `null` when the app has no support address. */
export function createProblemReporter({ supportEmail, sharing }: Services, repository: LessonRepository) {
  if (!supportEmail) return null;

  /** Opens a draft that the learner can edit. `excerpt` is the lesson text that the report is about. */
  return async function reportProblem(lessonId: string, excerpt = ''): Promise<void> {
    const { title, themeId } = repository.getRecord(lessonId);
    const body = `What’s wrong?\n\n\nLesson: ${title}\nTheme: ${getTheme(themeId).name}\n${excerpt}`;
    try {
      await sharing.composeEmail({
        recipient: supportEmail,
        subject: 'A problem in a Panelwise lesson',
        body,
      });
    } catch (cause) {
      throw new AppError('mail_unavailable', `composeEmail failed for recipient=${supportEmail}`, { cause });
    }
  };
}
