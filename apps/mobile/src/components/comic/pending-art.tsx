import type { LucideIcon } from 'lucide-react-native';
import Brush from 'lucide-react-native/icons/brush';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pause from 'lucide-react-native/icons/pause';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { ResumeButton } from '@/components/generation/resume-button';
import { describeRetryCause } from '@/components/generation/status-descriptions';
import { ProgressRing, Spinner } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { describeErrorCode } from '@/data/errors/error-descriptions';
import { type GenerationState, isJobActive } from '@/data/generation/generation-state';
import { useThemeColors } from '@/hooks/use-colors';
import { useGenerationState, useImageRetryCode } from '@/hooks/use-generation-progress';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLessonTheme } from '@/hooks/use-lesson';

import { REDRAW_OFFLINE_MESSAGE } from './use-redraw-panel';

interface StatusMessageProps extends PropsWithChildren {
  lessonId: string;
  icon: LucideIcon;
  title: string;
  detail?: string;
  isBusy?: boolean;
}

function StatusMessage({
  lessonId,
  icon: Icon,
  title,
  detail,
  isBusy = false,
  children,
}: StatusMessageProps) {
  const { themeText } = useThemeColors(useLessonTheme(lessonId));
  const ringProps = { size: 54, strokeWidth: 4, color: themeText };

  return (
    <View style={styles.message}>
      <View aria-hidden>
        {isBusy ? <Spinner {...ringProps} /> : <ProgressRing {...ringProps} progress={0} />}
        <View style={styles.icon}>
          <Icon size={22} color={themeText} />
        </View>
      </View>
      <View>
        <Text variant="label" align="center" style={{ color: themeText }}>
          {title}
        </Text>
        {detail ? (
          <Text variant="footnote" color="textSecondary" align="center">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

function StoppedMessage({ state }: { state: GenerationState }) {
  const isOnline = useIsOnline();
  const hasFailed = state.phase !== 'interrupted';
  const error = describeErrorCode(state.record.errorCode);
  const detail = hasFailed ? error.advice : 'The finished panels are saved.';

  return (
    <StatusMessage
      lessonId={state.record.id}
      icon={hasFailed ? CircleAlert : Pause}
      title={hasFailed ? error.message : 'Drawing was interrupted'}
      detail={isOnline ? detail : REDRAW_OFFLINE_MESSAGE}
    >
      <ResumeButton state={state} size="medium" />
    </StatusMessage>
  );
}

/** Says why a panel has no image yet. `isRequested` is true while a job or a redraw has the panel queued. */
export function PendingArt({ lessonId, isRequested }: { lessonId: string; isRequested: boolean }) {
  const isOnline = useIsOnline();
  const state = useGenerationState(lessonId);
  const retryCode = useImageRetryCode(lessonId);

  if (state && !isRequested && !isJobActive(state)) return <StoppedMessage state={state} />;
  if (!isOnline) {
    return (
      <StatusMessage
        lessonId={lessonId}
        icon={WifiOff}
        title="Waiting for a connection"
        detail="Drawing continues when you’re back online."
      />
    );
  }
  const detail = retryCode ? `${describeRetryCause(retryCode)}. Trying again.` : undefined;
  return (
    <StatusMessage lessonId={lessonId} icon={Brush} title="Drawing this panel…" detail={detail} isBusy />
  );
}

const styles = StyleSheet.create({
  message: { maxWidth: '100%', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.xl },
  icon: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
