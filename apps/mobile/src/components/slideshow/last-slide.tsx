import { StyleSheet, View } from 'react-native';

import { ComicContinuation } from '@/components/generation/comic-continuation';
import { FlashcardsButton } from '@/components/speech/flashcards-button';
import { MIN_TOUCH_TARGET, PAGE_COLUMN_STYLE, SPACING } from '@/constants/layout';
import { getThemeArt } from '@/constants/theme-art';
import type { Theme } from '@/constants/themes';
import { useRecordField } from '@/hooks/use-lesson';

import { CaptionedSlide } from './captioned-slide';
import { SlideArt } from './slide-art';
import { SlideScrollView } from './slide-scroll-view';

interface LastSlideProps {
  lessonId: string;
  theme: Theme;
  /** An off-screen slide omits its buttons, which could otherwise take keyboard focus. */
  isCurrent: boolean;
}

/** The End, or why an unfinished lesson has no more slides yet. */
export function LastSlide({ lessonId, theme, isCurrent }: LastSlideProps) {
  const isContentComplete = useRecordField(lessonId, 'isContentComplete');

  if (!isContentComplete) {
    return (
      <SlideScrollView isCurrent={isCurrent} contentContainerStyle={styles.continuation}>
        {isCurrent && <ComicContinuation lessonId={lessonId} />}
      </SlideScrollView>
    );
  }
  return (
    <CaptionedSlide
      theme={theme}
      caption="The End"
      captionVariant="exclamation"
      isCurrent={isCurrent}
      art={<SlideArt source={getThemeArt(theme).celebration} shot="two_shot" isPanning={isCurrent} />}
    >
      <View style={styles.action}>{isCurrent && <FlashcardsButton lessonId={lessonId} />}</View>
    </CaptionedSlide>
  );
}

const styles = StyleSheet.create({
  continuation: { ...PAGE_COLUMN_STYLE, justifyContent: 'center' },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    alignSelf: 'center',
    marginHorizontal: SPACING.xl,
    marginBottom: SPACING.sm,
  },
});
