import { showToast } from '@/components/ui/toast';
import { describeError } from '@/data/errors/error-descriptions';
import type { Panel } from '@/data/lessons/lesson-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { announceMessage } from '@/lib/announce';
import { playHaptic } from '@/lib/haptics';

export const REDRAW_OFFLINE_MESSAGE = 'You’re offline — drawing needs a connection';

/** The outcome names the panel, because the learner can be elsewhere when it arrives. */
export function useRedrawPanel(panel: Panel): (instruction?: string) => void {
  const { generator } = useAppData();
  const panelName = `Panel ${panel.order + 1}`;

  function handleResult(isDrawn: boolean): void {
    if (!isDrawn) return;
    playHaptic('light');
    announceMessage(`${panelName} has a new picture.`);
  }

  function handleFailure(error: unknown): void {
    playHaptic('error');
    showToast(`${panelName} wasn’t redrawn. ${describeError(error).message}.`, 'error');
  }

  return (instruction) => void generator.redrawPanel(panel, instruction).then(handleResult, handleFailure);
}
