import Pencil from 'lucide-react-native/icons/pencil';

import { useReportActions } from '@/components/lesson/use-report-actions';
import { ActionSheet } from '@/components/ui/action-sheet';
import type { Panel } from '@/data/lessons/lesson-schemas';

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
