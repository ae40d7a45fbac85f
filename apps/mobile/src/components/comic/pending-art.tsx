import type { LucideIcon } from 'lucide-react-native';
import Brush from 'lucide-react-native/icons/brush';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ProgressRing, Spinner } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { describeErrorCode } from '@/data/errors/error-descriptions';
import { useAppData } from '@/hooks/use-app-data';
import { useThemeColors } from '@/hooks/use-colors';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLessonTheme, useRecordField } from '@/hooks/use-lesson';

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

function StoppedMessage({ lessonId, hasFailed }: { lessonId: string; hasFailed: boolean }) {
  const { generator } = useAppData();
  const isOnline = useIsOnline();
  const error = describeErrorCode(useRecordField(lessonId, 'errorCode') ?? null);
  const detail = hasFailed ? error.advice : 'The finished panels are saved.';

  return (
    <StatusMessage
      lessonId={lessonId}
      icon={hasFailed ? CircleAlert : Pause}
      title={hasFailed ? error.message : 'Drawing was interrupted'}
      detail={isOnline ? detail : REDRAW_OFFLINE_MESSAGE}
    >
      <Button
        label={hasFailed ? 'Retry' : 'Resume'}
        icon={hasFailed ? RefreshCw : Play}
        isIconFilled={!hasFailed}
        size="medium"
        disabled={!isOnline}
        onPress={() => void generator.resumeLesson(lessonId)}
      />
    </StatusMessage>
  );
}

/** Says why a panel has no image yet. `isRequested` is true while a job or a redraw has the panel queued. */
export function PendingArt({ lessonId, isRequested }: { lessonId: string; isRequested: boolean }) {
  const isOnline = useIsOnline();
  const status = useRecordField(lessonId, 'status');

  if (!isRequested && status !== 'generating') {
    return <StoppedMessage lessonId={lessonId} hasFailed={status === 'failed'} />;
  }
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
  return <StatusMessage lessonId={lessonId} icon={Brush} title="Drawing this panel…" isBusy />;
}

const styles = StyleSheet.create({
  message: { maxWidth: '100%', alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.xl },
  icon: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
