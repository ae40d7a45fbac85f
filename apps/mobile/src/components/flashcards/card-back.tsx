import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/art/avatar';
import { Halftone } from '@/components/art/halftone';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import type { Flashcard } from '@/data/lessons/deck-schemas';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { getMaxHeadingScale } from '@/lib/comic/heading-scale';

import { CardLinks } from './card-links';
import { CARD_TEXT_INSET, cardStyles } from './card-styles';
import { getAnswerTextStyle } from './card-text';
import { useIsCompactCard } from './use-is-compact-card';

const AVATAR_SIZE = 80;

interface CardBackProps {
  card: Flashcard;
  theme: Theme;
  isVisible: boolean;
  onExplain: () => void;
}

export function CardBack({ card, theme, isVisible, onExplain }: CardBackProps) {
  const { pageWidth, fontScale } = usePageMetrics();
  const isCompact = useIsCompactCard();
  const textWidth = pageWidth - 2 * CARD_TEXT_INSET;
  const answerStyle = getAnswerTextStyle(card.answer, textWidth, fontScale);
  const maxScale = getMaxHeadingScale(card.answer, answerStyle.fontSize, textWidth);
  const accentStyle = { color: theme.primaryColor };

  return (
    <>
      <View
        style={[
          cardStyles.header,
          styles.answer,
          !isCompact && styles.answerAboveAvatar,
          { backgroundColor: theme.primaryColor },
        ]}
      >
        <View style={styles.halftone}>
          <Halftone direction="bottom" />
        </View>
        {/* At its full scale, the repeated question would push the answer out of view. */}
        <Text
          variant="rowLabel"
          color="textOnColor"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.question}
        >
          {card.question}
        </Text>
        <Text variant="lettering" align="center" maxFontSizeMultiplier={maxScale} style={answerStyle}>
          {card.answer}
        </Text>
      </View>
      {!isCompact && <Avatar theme={theme} size={AVATAR_SIZE} style={styles.avatar} />}
      {card.explanation !== '' && (
        <View style={styles.explanation}>
          <Text variant="overline" align="center" style={accentStyle}>
            Here’s why
          </Text>
          <Text variant={isCompact ? 'callout' : 'body'} color="outline" align="center">
            {card.explanation}
          </Text>
        </View>
      )}
      <CardLinks card={card} isVisible={isVisible} onExplain={onExplain} />
    </>
  );
}

const styles = StyleSheet.create({
  answer: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.xl,
  },
  answerAboveAvatar: { paddingBottom: AVATAR_SIZE / 2 + SPACING.sm },
  halftone: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 130, maxHeight: '100%' },
  question: { fontSize: 15 },
  // The card is white in both schemes, so the avatar needs no outer outline.
  avatar: { alignSelf: 'center', marginTop: -AVATAR_SIZE / 2, boxShadow: [] },
  explanation: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.xl,
  },
});
