import Brush from 'lucide-react-native/icons/brush';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import PenLine from 'lucide-react-native/icons/pen-line';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';

import { STEP_LABELS } from '@/components/generation/step-descriptions';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SPACING } from '@/constants/layout';
import { getTheme } from '@/constants/themes';
import { describeErrorCode } from '@/data/errors/error-descriptions';
import { getGenerationState } from '@/data/generation/generation-state';
import { hasContent, type LessonRecord, PROGRESS_STEPS } from '@/data/lessons/lesson-schemas';
import { useColors, useThemeColors } from '@/hooks/use-colors';
import { useJobProgress } from '@/hooks/use-generation-progress';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatCount } from '@/lib/format';

import { StatusLine } from './row-lines';

function formatDrawnCount(record: LessonRecord): string | undefined {
  return hasContent(record) ? `${record.drawnPanelCount}/${record.panelCount}` : undefined;
}

function GeneratingStatus({ record }: { record: LessonRecord }) {
  const { warning } = useColors();
  const { themeText } = useThemeColors(getTheme(record.themeId));
  const isOnline = useIsOnline();
  const { step } = getGenerationState(record, useJobProgress(record.id), isOnline);
  const { drawnPanelCount, panelCount } = record;

  return (
    <>
      {isOnline ? (
        <StatusLine
          icon={step === PROGRESS_STEPS.drawing ? Brush : PenLine}
          color={themeText}
          label={STEP_LABELS[step] ?? ''}
          detail={formatDrawnCount(record)}
        />
      ) : (
        <StatusLine icon={WifiOff} color={warning} label="Paused" detail="You’re offline" />
      )}
      <View aria-hidden style={styles.progress}>
        <ProgressBar
          label="Panels drawn"
          progress={hasContent(record) ? drawnPanelCount / panelCount : 0}
          color={isOnline ? themeText : warning}
        />
      </View>
    </>
  );
}

export function LessonStatus({ record }: { record: LessonRecord }) {
  const colors = useColors();
  const { status, errorCode, panelCount } = record;

  if (status === 'ready') {
    const detail = formatCount(panelCount, 'panel');
    return <StatusLine icon={CircleCheck} color={colors.textSecondary} label="Ready" detail={detail} />;
  }
  if (status === 'interrupted') {
    const detail = formatDrawnCount(record);
    return <StatusLine icon={CirclePause} color={colors.warning} label="Interrupted" detail={detail} />;
  }
  if (status === 'failed') {
    const detail = describeErrorCode(errorCode).label;
    return <StatusLine icon={CircleAlert} color={colors.danger} label="Failed" detail={detail} />;
  }
  return <GeneratingStatus record={record} />;
}

const styles = StyleSheet.create({
  progress: { paddingTop: SPACING.xs, paddingEnd: SPACING.md },
});
