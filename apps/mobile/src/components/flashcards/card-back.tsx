import BookOpen from 'lucide-react-native/icons/book-open';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/art/avatar';
import { Halftone } from '@/components/art/halftone';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import type { Flashcard } from '@/data/lessons/deck-schemas';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { getMaxHeadingScale } from '@/lib/comic/heading-scale';

import { CARD_TEXT_INSET, cardStyles } from './card-styles';
import { getAnswerTextStyle } from './card-text';
import { useIsCompactCard } from './use-is-compact-card';

const AVATAR_SIZE = 80;

interface CardBackProps {
  card: Flashcard;
  theme: Theme;
  isVisible: boolean;
}

export function CardBack({ card, theme, isVisible }: CardBackProps) {
  const { pushRoute } = useAppNavigation();
  const { pageWidth, fontScale } = usePageMetrics();
  const isCompact = useIsCompactCard();
  const textWidth = pageWidth - 2 * CARD_TEXT_INSET;
  const answerStyle = getAnswerTextStyle(card.answer, textWidth, fontScale);
  const maxScale = getMaxHeadingScale(card.answer, answerStyle.fontSize, textWidth);
  const accentStyle = { color: theme.primaryColor };

  function openSection(): void {
    const params = { lessonId: card.lessonId, mode: 'comic', sectionId: card.sectionId };
    pushRoute({ pathname: '/lesson/[lessonId]', params });
  }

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
      {!isCompact && (
        <Avatar
          theme={theme}
          size={AVATAR_SIZE}
          style={[styles.avatar, card.explanation === '' && styles.avatarWithoutExplanation]}
        />
      )}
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
      {card.sectionId !== null && (
        <PressableScale tabIndex={isVisible ? 0 : -1} onPress={openSection} style={styles.link}>
          <BookOpen size={18} color={theme.primaryColor} />
          <Text variant="label" style={[styles.linkLabel, accentStyle]}>
            See it in the comic
          </Text>
        </PressableScale>
      )}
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
  avatarWithoutExplanation: { marginBottom: SPACING.xl },
  explanation: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.xl,
  },
  link: {
    minHeight: MIN_TOUCH_TARGET,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: SPACING.sm,
    paddingHorizontal: SPACING.xl,
  },
  linkLabel: { flexShrink: 1 },
});
