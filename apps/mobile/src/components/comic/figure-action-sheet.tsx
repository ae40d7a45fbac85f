import { useReportActions } from '@/components/lesson/use-report-actions';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import type { Panel } from '@/data/lessons/lesson-schemas';

/** Empty without a support address. */
export function useFigureActions({ lessonId, order, figure }: Panel): SheetAction[] {
  const excerpt = [`Figure after panel ${order + 1}.`, figure?.title, figure?.narration].join('\n');
  return useReportActions(lessonId, excerpt);
}

export function FigureActionSheet({ panel, onClose }: { panel: Panel; onClose: () => void }) {
  const actions = useFigureActions(panel);
  return <ActionSheet title={panel.figure?.title ?? ''} actions={actions} onClose={onClose} />;
}
