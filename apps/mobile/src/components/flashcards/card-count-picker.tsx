import { StyleSheet, View } from 'react-native';

import { PressableScale } from '@/components/ui/pressable-scale';
import { Text } from '@/components/ui/text';
import { DISABLED_OPACITY, RADII, SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { estimateStudyMinutes } from '@/data/flashcards/study-session';
import { CARD_COUNTS, type CardCount } from '@/data/lessons/deck-schemas';
import { useColors, useThemeColors } from '@/hooks/use-colors';
import { playHaptic } from '@/lib/haptics';

interface CardCountPickerProps {
  theme: Theme;
  value: CardCount;
  disabled: boolean;
  onChange: (cardCount: CardCount) => void;
}

export function CardCountPicker({ theme, value, disabled, onChange }: CardCountPickerProps) {
  const { surface, textSecondary } = useColors();
  const { themeSurface, themeText } = useThemeColors(theme);

  function selectCount(cardCount: CardCount): void {
    playHaptic('selection');
    onChange(cardCount);
  }

  return (
    <View role="radiogroup" aria-label="Number of cards" style={[styles.row, disabled && styles.disabled]}>
      {CARD_COUNTS.map((cardCount) => {
        const isSelected = cardCount === value;
        const minuteCount = estimateStudyMinutes(cardCount);
        return (
          <PressableScale
            key={cardCount}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${cardCount} cards, about ${minuteCount} minutes`}
            disabled={disabled}
            onPress={() => selectCount(cardCount)}
            style={[
              styles.option,
              {
                backgroundColor: isSelected ? themeSurface : surface,
                borderColor: isSelected ? themeText : surface,
              },
            ]}
          >
            <Text variant="display">{cardCount}</Text>
            <Text variant="label">cards</Text>
            <Text variant="footnote" align="center" style={{ color: isSelected ? themeText : textSecondary }}>
              {`about ${minuteCount} min`}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  disabled: { opacity: DISABLED_OPACITY },
  option: { flex: 1, alignItems: 'center', paddingVertical: 15, borderWidth: 2, borderRadius: RADII.card },
});
