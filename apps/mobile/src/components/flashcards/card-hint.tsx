import { StyleSheet } from 'react-native';

import { GuideMessage } from '@/components/art/guide-message';
import { Halftone } from '@/components/art/halftone';
import { Text } from '@/components/ui/text';
import { Transition } from '@/components/ui/transition';
import { FIXED_COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { countCharacters } from '@/lib/text';

import { CARD_OUTLINE_WIDTH } from './card-styles';

export const HINT_AREA_HEIGHT = 120;

const MAX_BUBBLE_HINT_LENGTH = 100;

/** The guide speaks the hint. Text that would be a narrow column in a bubble takes the card's full width. */
export function CardHint({ text, theme }: { text: string; theme: Theme }) {
  const { isLargeText } = usePageMetrics();
  const fitsBubble = !isLargeText && countCharacters(text) <= MAX_BUBBLE_HINT_LENGTH;

  return (
    <Transition style={[styles.hint, { backgroundColor: theme.tintColor }]}>
      {fitsBubble ? (
        <>
          <Halftone color={theme.primaryColor} pitch={7} opacity={0.18} />
          <GuideMessage theme={theme} text={text} overline="Hint" avatarSize={64} style={styles.guide} />
        </>
      ) : (
        <>
          <Text variant="overline" color="outline" align="center">
            Hint
          </Text>
          <Text variant="bubble" color="outline" align="center">
            {text}
          </Text>
        </>
      )}
    </Transition>
  );
}

const styles = StyleSheet.create({
  hint: {
    minHeight: HINT_AREA_HEIGHT,
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
    borderTopWidth: CARD_OUTLINE_WIDTH,
    borderColor: FIXED_COLORS.outline,
  },
  guide: { justifyContent: 'center' },
});
