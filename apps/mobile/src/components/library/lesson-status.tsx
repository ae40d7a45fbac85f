import Brush from 'lucide-react-native/icons/brush';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { STEP_LABELS } from '@/components/generation/step-descriptions';
import { getTheme } from '@/constants/themes';
import type { AppErrorCode } from '@/data/errors/app-error';
import { describeErrorCode } from '@/data/errors/error-descriptions';
import { type GenerationState, MAX_PANEL_COUNT } from '@/data/generation/generation-state';
import { hasContent, type LessonRecord } from '@/data/lessons/lesson-schemas';
import { useColors, useThemeColors } from '@/hooks/use-colors';
import { useGenerationState, useImageRetryCode } from '@/hooks/use-generation-progress';
import { formatCount } from '@/lib/format';

import { ReadyStatus } from './ready-status';
import { ProgressLine, StatusLine } from './row-lines';

function formatProgress(record: LessonRecord): string | undefined {
  if (record.isContentComplete) return `${record.drawnPanelCount}/${record.panelCount}`;
  return hasContent(record) ? `${formatCount(record.panelCount, 'panel')} so far` : undefined;
}

/** Returns `null` unless something delays the job. */
function describeDelay({ phase }: GenerationState, retryCode: AppErrorCode | null) {
  if (phase === 'paused') return { icon: WifiOff, label: 'Paused', detail: 'You’re offline' };
  return retryCode && { icon: RotateCcw, label: 'Trying again', detail: describeErrorCode(retryCode).label };
}

function GeneratingStatus({ state }: { state: GenerationState }) {
  const { record, step } = state;
  const { isContentComplete, drawnPanelCount, panelCount } = record;
  const { warning } = useColors();
  const { themeText } = useThemeColors(getTheme(record.themeId));
  const imageRetryCode = useImageRetryCode(record.id);
  const delayLine = describeDelay(state, state.retryCode ?? imageRetryCode);
  const stepLine = {
    icon: isContentComplete ? Brush : PenLine,
    label: STEP_LABELS[step] ?? '',
    detail: formatProgress(record),
  };
  const color = delayLine ? warning : themeText;
  // A growing `panelCount` would move the bar back.
  const progress = drawnPanelCount / (isContentComplete ? panelCount : MAX_PANEL_COUNT);

  return (
    <>
      <StatusLine {...(delayLine ?? stepLine)} color={color} />
      <ProgressLine label="Panels drawn" progress={progress} color={color} />
    </>
  );
}

export function LessonStatus({ record }: { record: LessonRecord }) {
  const colors = useColors();
  const state = useGenerationState(record.id);
  if (!state) return null;

  switch (state.phase) {
    case 'ready':
      return <ReadyStatus record={record} />;
    case 'interrupted': {
      const detail = record.isContentComplete ? `${formatProgress(record)} drawn` : formatProgress(record);
      return <StatusLine icon={CirclePause} color={colors.warning} label="Interrupted" detail={detail} />;
    }
    case 'failed': {
      const { label } = describeErrorCode(record.errorCode);
      return <StatusLine icon={CircleAlert} color={colors.danger} label="Failed" detail={label} />;
    }
    case 'at_risk': {
      const { label } = describeErrorCode(record.errorCode);
      return <StatusLine icon={MessageCircle} color={colors.textSecondary} label={label} />;
    }
    case 'running':
    case 'paused':
      return <GeneratingStatus state={state} />;
  }
}
