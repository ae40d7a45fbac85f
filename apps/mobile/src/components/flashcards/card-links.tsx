import BookOpen from 'lucide-react-native/icons/book-open';
import { StyleSheet, View } from 'react-native';

import { ExplainButton } from '@/components/explanations/explain-button';
import { useCardSubject } from '@/components/explanations/use-card-subject';
import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/layout';
import type { Flashcard } from '@/data/lessons/deck-schemas';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { AppearanceContext } from '@/hooks/use-colors';
import { usePageMetrics } from '@/hooks/use-page-metrics';

/** Below this page width, the full label does not fit beside Explain. */
const MIN_FULL_LABEL_PAGE_WIDTH = 375;

interface CardLinksProps {
  card: Flashcard;
  isVisible: boolean;
  onExplain: () => void;
}

/** The buttons on the back of a card, which is white in both schemes. */
export function CardLinks({ card, isVisible, onExplain }: CardLinksProps) {
  const { pushRoute } = useAppNavigation();
  const subject = useCardSubject(card);
  const { pageWidth } = usePageMetrics();
  const buttonProps = { size: 'medium', tabIndex: isVisible ? 0 : -1, style: styles.button } as const;

  function openSection(): void {
    const params = { lessonId: card.lessonId, mode: 'comic', sectionId: card.sectionId };
    pushRoute({ pathname: '/lesson/[lessonId]', params });
  }

  return (
    <AppearanceContext value="light">
      <View style={styles.links}>
        {subject && (
          <ExplainButton {...buttonProps} subject={subject} subjectName="this card" onPress={onExplain} />
        )}
        {card.sectionId !== null && (
          <Button
            {...buttonProps}
            label={pageWidth >= MIN_FULL_LABEL_PAGE_WIDTH ? 'See it in the comic' : 'See comic'}
            icon={BookOpen}
            variant="tonal"
            onPress={openSection}
          />
        )}
      </View>
    </AppearanceContext>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  button: { flexShrink: 1, paddingHorizontal: SPACING.md },
});
