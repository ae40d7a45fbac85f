import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import type { KeyTerm } from '@/data/lessons/key-term-uses';
import { useThemeColors } from '@/hooks/use-colors';
import { useLessonTheme } from '@/hooks/use-lesson';
import { useModal } from '@/hooks/use-modal';

interface KeyTermSheetProps {
  lessonId: string;
  keyTerms: KeyTerm[];
  onOpenKeyTerms: () => void;
  onClose: () => void;
}

export function KeyTermSheet({ lessonId, keyTerms, onOpenKeyTerms, onClose }: KeyTermSheetProps) {
  const modal = useModal(onClose);
  const { themeText } = useThemeColors(useLessonTheme(lessonId));
  const title = keyTerms.length === 1 ? 'Key term' : 'Key terms';

  return (
    <Sheet
      modal={modal}
      title={title}
      header={
        <Text variant="overline" style={[styles.overline, { color: themeText }]}>
          {title}
        </Text>
      }
      footer={
        <ButtonRow>
          <Button
            label="All key terms"
            variant="tonal"
            size="dialog"
            onPress={() => modal.dismiss(onOpenKeyTerms)}
          />
          <Button label="Got it" size="dialog" onPress={modal.dismiss} />
        </ButtonRow>
      }
    >
      {keyTerms.map(({ term, definition }, termIndex) => (
        <View key={termIndex} style={styles.keyTerm}>
          <Text variant="title1" role="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {term}
          </Text>
          <Text>{definition}</Text>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  overline: { marginHorizontal: SPACING.sm, marginBottom: -SPACING.md },
  keyTerm: { gap: 6, marginHorizontal: SPACING.sm, marginBottom: SPACING.xs },
});
