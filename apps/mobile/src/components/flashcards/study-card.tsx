import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ExplainSheet } from '@/components/explanations/explain-sheet';
import { useCardSubject } from '@/components/explanations/use-card-subject';
import { PinnedBannerArea } from '@/components/lesson/pinned-banner-area';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ErrorBanner } from '@/components/ui/error-banner';
import { Footer } from '@/components/ui/footer';
import { Transition } from '@/components/ui/transition';
import type { Theme } from '@/constants/themes';
import type { Flashcard } from '@/data/lessons/deck-schemas';
import { useAnnouncement } from '@/hooks/use-announcement';

import { CardBack } from './card-back';
import { CardFace } from './card-face';
import { CardFront } from './card-front';
import { CARD_RESULTS } from './card-results';
import { CardStack } from './card-stack';
import { EnteringControls } from './entering-controls';
import { SwipeableCard } from './swipeable-card';
import { useCardFlip } from './use-card-flip';
import { useCardGrading } from './use-card-grading';
import type { StudySession } from './use-study-session';

const HIDDEN_SCALE = 0.96;

interface StudyCardProps {
  card: Flashcard;
  theme: Theme;
  session: StudySession;
}

/** The current card and its buttons. */
export function StudyCard({ card, theme, session }: StudyCardProps) {
  const { offsetX, isLeaving, saveError, gradeCard } = useCardGrading(card, session);
  const { flipProgress, isFlipped, hasShownBack, flipToSide } = useCardFlip();
  const [isHintShown, setIsHintShown] = useState(false);
  const [isExplainSheetOpen, setIsExplainSheetOpen] = useState(false);
  const subject = useCardSubject(card);

  useAnnouncement(isFlipped ? `Answer: ${card.answer}. ${card.explanation}` : `Question: ${card.question}`);
  useAnnouncement(isHintShown ? `Hint: ${card.hint}` : null);

  function handleCardPress(): void {
    if (!isLeaving) flipToSide(isFlipped ? 'front' : 'back');
  }

  const faceProps = { flipProgress, onPress: handleCardPress };
  return (
    <>
      <CardStack theme={theme}>
        <Transition
          isVisible={!isLeaving}
          hiddenScale={HIDDEN_SCALE}
          durationName="cardExit"
          style={styles.card}
        >
          <SwipeableCard isEnabled={isFlipped} offsetX={offsetX} onSwipe={gradeCard}>
            <CardFace {...faceProps} side="front" isVisible={!isFlipped} scrollsToEnd={isHintShown}>
              <CardFront
                card={card}
                theme={theme}
                isVisible={!isFlipped}
                isHintShown={isHintShown}
                onShowHint={() => setIsHintShown(true)}
              />
            </CardFace>
            {hasShownBack && (
              <CardFace {...faceProps} side="back" isVisible={isFlipped}>
                <CardBack
                  card={card}
                  theme={theme}
                  isVisible={isFlipped}
                  onExplain={() => setIsExplainSheetOpen(true)}
                />
              </CardFace>
            )}
          </SwipeableCard>
        </Transition>
      </CardStack>
      <Footer hasFade={false}>
        {saveError ? (
          <PinnedBannerArea>
            <ErrorBanner error={saveError} />
          </PinnedBannerArea>
        ) : null}
        <EnteringControls key={isFlipped ? 'back' : 'front'}>
          {isFlipped ? (
            <ButtonRow>
              {(['again', 'known'] as const).map((result) => (
                <Button
                  key={result}
                  label={CARD_RESULTS[result].label}
                  icon={CARD_RESULTS[result].icon}
                  variant={result}
                  onPress={() => gradeCard(result)}
                />
              ))}
            </ButtonRow>
          ) : (
            <Button label="Show answer" icon={Repeat2} onPress={() => flipToSide('back')} />
          )}
        </EnteringControls>
      </Footer>
      {isExplainSheetOpen && subject && (
        <ExplainSheet subject={subject} onClose={() => setIsExplainSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
