import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { appendTopic, hasTopic, removeTopic } from '@/data/draft/focus-text';
import { useAppData } from '@/hooks/use-app-data';
import { useDraft } from '@/hooks/use-draft';
import { playHaptic } from '@/lib/haptics';

const TOPICS = ['Key definitions', 'Common mistakes', 'Worked examples', 'Keep it simple'];

export function FocusTopics({ theme, disabled }: { theme: Theme; disabled: boolean }) {
  const { updateDraft } = useAppData().draft;
  const { focus } = useDraft();

  function toggleTopic(topic: string): void {
    playHaptic('selection');
    updateDraft({
      focus: hasTopic(focus, topic) ? removeTopic(focus, topic) : appendTopic(focus, topic),
    });
  }

  return (
    <View style={styles.topics}>
      {TOPICS.map((topic) => {
        const isAdded = hasTopic(focus, topic);
        return (
          <Chip
            key={topic}
            label={topic}
            aria-label={isAdded ? `Remove ${topic}` : `Add ${topic}`}
            icon={isAdded ? Check : Plus}
            theme={theme}
            size="large"
            isSolid={isAdded}
            disabled={disabled}
            onPress={() => toggleTopic(topic)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  topics: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
