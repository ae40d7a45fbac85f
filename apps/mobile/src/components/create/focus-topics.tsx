import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';

import { Chip } from '@/components/ui/chip';
import { appendFocusTopic } from '@/data/draft/draft';
import type { Theme } from '@/data/themes/themes';
import { useAppData } from '@/hooks/use-app-data';
import { useDraft } from '@/hooks/use-draft';
import { playHaptic } from '@/lib/haptics';

import { ChipRow } from './chip-row';

const TOPICS = ['Key definitions', 'Common mistakes', 'Worked examples', 'Keep it simple'];

export function FocusTopics({ theme, disabled }: { theme: Theme; disabled: boolean }) {
  const { updateDraft } = useAppData().draft;
  const { focus } = useDraft();

  function addTopic(topic: string): void {
    playHaptic('selection');
    updateDraft({ focus: appendFocusTopic(focus, topic) });
  }

  return (
    <ChipRow>
      {TOPICS.map((topic) => {
        const isAdded = focus.includes(topic);
        return (
          <Chip
            key={topic}
            label={topic}
            aria-label={isAdded ? `${topic}, added` : `Add ${topic}`}
            icon={isAdded ? Check : Plus}
            theme={theme}
            size="large"
            isSolid={isAdded}
            disabled={disabled || isAdded}
            onPress={() => addTopic(topic)}
          />
        );
      })}
    </ChipRow>
  );
}
