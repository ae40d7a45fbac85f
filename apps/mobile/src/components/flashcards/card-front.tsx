import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { StyleSheet, View } from 'react-native';

import { GuideMessage } from '@/components/art/guide-message';
import { Halftone } from '@/components/art/halftone';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { Transition } from '@/components/ui/transition';
import { FIXED_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import type { Flashcard } from '@/data/flashcards/flashcard-schemas';
import type { Theme } from '@/data/themes/themes';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { getQuestionTextStyle } from '@/lib/card-text';

import { CardArt } from './card-art';
import { CARD_OUTLINE_WIDTH, cardStyles } from './card-styles';

const ART_HEIGHT_PER_PAGE_WIDTH = 250 / 390;
const MIN_ART_HEIGHT = 72;
const HINT_AREA_HEIGHT = 120;

interface CardFrontProps {
  card: Flashcard;
  theme: Theme;
  isVisible: boolean;
  isHintShown: boolean;
  onShowHint: () => void;
}

export function CardFront({ card, theme, isVisible, isHintShown, onShowHint }: CardFrontProps) {
  const { pageWidth } = usePageMetrics();
  const artStyle = { maxHeight: ART_HEIGHT_PER_PAGE_WIDTH * pageWidth, backgroundColor: theme.tintColor };

  return (
    <>
      <View style={[cardStyles.header, styles.art, artStyle]}>
        <CardArt card={card} theme={theme} />
      </View>
      <View style={styles.question}>
        <Text variant="overline" align="center" style={{ color: theme.primaryColor }}>
          Question
        </Text>
        <Text
          testID="card-question"
          variant="title1"
          color="outline"
          align="center"
          style={getQuestionTextStyle(card.question, pageWidth)}
        >
          {card.question}
        </Text>
      </View>
      {isHintShown ? (
        <Transition style={[styles.hint, { backgroundColor: theme.tintColor }]}>
          <Halftone color={theme.primaryColor} pitch={7} opacity={0.18} />
          <GuideMessage theme={theme} text={card.hint} overline="Hint" avatarSize={64} style={styles.guide} />
        </Transition>
      ) : (
        <View style={styles.hintButton}>
          <Button
            label="Hint"
            icon={Lightbulb}
            variant="hint"
            size="medium"
            tabIndex={isVisible ? 0 : -1}
            onPress={onShowHint}
            style={styles.button}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The flexGrow values give free height to the art first, then to the hint area, then to the question.
  art: { flexGrow: 10_000, flexBasis: MIN_ART_HEIGHT },
  question: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.xl,
  },
  hintButton: {
    flexGrow: 100,
    maxHeight: HINT_AREA_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.md,
  },
  button: { paddingHorizontal: SPACING.xl },
  hint: {
    minHeight: HINT_AREA_HEIGHT,
    justifyContent: 'center',
    padding: SPACING.md,
    borderTopWidth: CARD_OUTLINE_WIDTH,
    borderColor: FIXED_COLORS.outline,
  },
  guide: { justifyContent: 'center' },
});
