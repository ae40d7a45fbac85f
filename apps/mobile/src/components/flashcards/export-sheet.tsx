import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileText from 'lucide-react-native/icons/file-text';

import { ActionSheet } from '@/components/ui/action-sheet';
import { showErrorToast } from '@/components/ui/error-toast';
import { useAppData } from '@/hooks/use-app-data';

const EXPORT_OPTIONS = [
  { target: 'Anki', icon: FileText, description: 'Open the file with Import in Anki' },
  { target: 'Quizlet', icon: ClipboardPaste, description: 'Paste its text into Import on Quizlet’s website' },
] as const;

export function ExportSheet({ lessonId, onClose }: { lessonId: string; onClose: () => void }) {
  const { flashcards } = useAppData();
  const actions = EXPORT_OPTIONS.map(({ target, ...action }) => ({
    ...action,
    label: `For ${target}`,
    onPress: () => void flashcards.exportDeck(lessonId, target).catch(showErrorToast),
  }));
  return <ActionSheet title="Export cards" actions={actions} onClose={onClose} />;
}
