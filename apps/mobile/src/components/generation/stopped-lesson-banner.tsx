import CirclePause from 'lucide-react-native/icons/circle-pause';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { describeErrorCode } from '@/data/errors/error-descriptions';
import { isRequestRejected } from '@/data/generation/generation-state';
import type { LessonRecord } from '@/data/lessons/lesson-schemas';
import { useGenerationState } from '@/hooks/use-generation-progress';
import { useIsOnline } from '@/hooks/use-is-online';

import { EditRequestButton } from './edit-request-button';
import { ResumeButton } from './resume-button';
import { HelplineButton, SupportMessage } from './support-message';

function describeSavedParts({ isContentComplete, panelCount, drawnPanelCount }: LessonRecord): string {
  if (isContentComplete)
    return `The whole story is saved, with ${drawnPanelCount} of ${panelCount} pictures.`;
  return `The first ${panelCount === 1 ? 'panel is' : `${panelCount} panels are`} saved and ready to read.`;
}

/** Says why a readable lesson stopped, with the action that can finish it. Renders nothing for any other lesson. */
export function StoppedLessonBanner({ lessonId }: { lessonId: string }) {
  const state = useGenerationState(lessonId);
  const isOnline = useIsOnline();
  if (state?.phase === 'at_risk') {
    return (
      <SupportMessage style={styles.banner}>
        <HelplineButton />
      </SupportMessage>
    );
  }
  if (state?.phase !== 'interrupted' && state?.phase !== 'failed') return null;

  const { record, phase } = state;
  const bannerProps =
    phase === 'failed'
      ? ({ tone: 'danger', title: describeErrorCode(record.errorCode).message } as const)
      : ({ tone: 'warning', title: 'This lesson was interrupted', icon: CirclePause } as const);
  const message = `${describeSavedParts(record)}${isOnline ? '' : ' The rest needs a connection.'}`;

  return (
    <Banner {...bannerProps} message={message} style={styles.banner}>
      {isRequestRejected(state) ? (
        <EditRequestButton lessonId={lessonId} size="small" />
      ) : (
        <ResumeButton state={state} size="small" />
      )}
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: PAGE_MARGIN, marginTop: SPACING.xs, marginBottom: SPACING.md },
});
