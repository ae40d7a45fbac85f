import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import type { Flashcard } from '@/data/lessons/deck-schemas';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { getMaxHeadingScale } from '@/lib/comic/heading-scale';

import { CardArt } from './card-art';
import { CardHint, HINT_AREA_HEIGHT } from './card-hint';
import { CARD_TEXT_INSET, cardStyles } from './card-styles';
import { getQuestionTextStyle } from './card-text';
import { useIsCompactCard } from './use-is-compact-card';

const ART_HEIGHT_PER_PAGE_WIDTH = 250 / 390;
const MIN_ART_HEIGHT = 72;

interface CardFrontProps {
  card: Flashcard;
  theme: Theme;
  isVisible: boolean;
  isHintShown: boolean;
  onShowHint: () => void;
}

export function CardFront({ card, theme, isVisible, isHintShown, onShowHint }: CardFrontProps) {
  const { pageWidth } = usePageMetrics();
  const isCompact = useIsCompactCard();
  const questionStyle = getQuestionTextStyle(card.question, isCompact);
  const maxScale = getMaxHeadingScale(card.question, questionStyle.fontSize, pageWidth - 2 * CARD_TEXT_INSET);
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
          maxFontSizeMultiplier={maxScale}
          style={questionStyle}
        >
          {card.question}
        </Text>
      </View>
      {isHintShown && <CardHint text={card.hint} theme={theme} />}
      {!isHintShown && card.hint !== '' && (
        <View style={[styles.hintButton, !isCompact && { minHeight: HINT_AREA_HEIGHT }]}>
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
  // The art takes all free height up to its maxHeight, and the question takes the rest.
  art: { flexGrow: 10_000, minHeight: MIN_ART_HEIGHT },
  question: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.xl,
  },
  hintButton: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.md,
  },
  button: { paddingHorizontal: SPACING.xl },
});
