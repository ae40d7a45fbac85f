import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ZoomIn from 'lucide-react-native/icons/zoom-in';

import { useReportActions } from '@/components/lesson/use-report-actions';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { describePanel } from '@/data/lessons/lesson-outline';
import type { Panel } from '@/data/lessons/lesson-schemas';
import { useIsPanelRequested } from '@/hooks/use-generation-progress';
import { useIsOnline } from '@/hooks/use-is-online';
import { useFinalCount } from '@/hooks/use-lesson';

import { REDRAW_OFFLINE_MESSAGE } from './use-redraw-panel';

function useRedrawDisabledReason(panel: Panel): string | undefined {
  const isOnline = useIsOnline();
  const isRequested = useIsPanelRequested(panel.id);
  if (!isOnline) return REDRAW_OFFLINE_MESSAGE;
  if (isRequested) return 'This panel is being drawn';
  return panel.imageStatus === 'pending' ? 'This panel hasn’t been drawn yet' : undefined;
}

interface PanelActionSheetProps {
  panel: Panel;
  onEnlarge: () => void;
  onEdit: () => void;
  onRedraw: () => void;
  onClose: () => void;
}

export function PanelActionSheet({ panel, onEnlarge, onEdit, onRedraw, onClose }: PanelActionSheetProps) {
  const panelCount = useFinalCount(panel.lessonId, 'panelCount');
  const reportActions = useReportActions(panel.lessonId, describePanel(panel, panelCount));
  const redrawDisabledReason = useRedrawDisabledReason(panel);
  const actions: SheetAction[] = [
    { label: 'Enlarge', icon: ZoomIn, disabled: panel.imageStatus !== 'done', onPress: onEnlarge },
    { label: 'Edit text', icon: Pencil, onPress: onEdit },
    {
      label: 'Redraw picture',
      icon: RefreshCw,
      description: redrawDisabledReason,
      disabled: redrawDisabledReason !== undefined,
      onPress: onRedraw,
    },
    ...reportActions,
  ];

  return <ActionSheet title={`Panel ${panel.order + 1}`} actions={actions} onClose={onClose} />;
}

interface FigureActionSheetProps {
  panel: Panel;
  onEdit: () => void;
  onClose: () => void;
}

export function FigureActionSheet({
  panel: { lessonId, order, figure },
  onEdit,
  onClose,
}: FigureActionSheetProps) {
  const excerpt = [`Figure after panel ${order + 1}.`, figure?.title, figure?.narration].join('\n');
  const reportActions = useReportActions(lessonId, excerpt);
  const actions = [{ label: 'Edit text', icon: Pencil, onPress: onEdit }, ...reportActions];
  return <ActionSheet title={figure?.title ?? ''} actions={actions} onClose={onClose} />;
}
