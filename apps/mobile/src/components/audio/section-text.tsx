import { Fragment, useEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet } from 'react-native';

import { FOOTER_FADE_HEIGHT } from '@/components/ui/footer';
import { Text, TextSpan } from '@/components/ui/text';
import { Transition } from '@/components/ui/transition';
import { SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { estimateSpeechDurationMs } from '@/data/speech/speech-duration';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useMotion } from '@/hooks/use-motion';
import type { PlayerHandle } from '@/hooks/use-player';
import { useSettings } from '@/hooks/use-settings';

import { LineCounter, NarrationText, useNarrationLineHeight } from './narration-text';
import { listScrollSteps } from './scroll-steps';

interface SectionTextProps {
  heading: string;
  player: PlayerHandle;
  /** The background of the current sentence; `null` shows plain text. */
  highlightColor: string | null;
}

/** The current section's narration. It follows the spoken sentence, and a tap on another seeks to it. */
export function SectionText({ heading, player, highlightColor }: SectionTextProps) {
  const { segment, sentenceIndex, isPlaying, seekToSentence } = player;
  const sentences = segment?.sentences ?? [];
  const scrollView = useRef<ScrollViewInstance>(null);
  const { isReduced } = useMotion();
  const { size, onLayout } = useLayoutSize();
  const lineHeight = useNarrationLineHeight();
  const [firstLineIndex, setFirstLineIndex] = useState(0);
  const [endLineIndex, setEndLineIndex] = useState(0);
  const durationMs = estimateSpeechDurationMs(sentences[sentenceIndex] ?? '', useSettings().speechRate);
  const height = size?.height ?? 0;
  const visibleLineCount = Math.max(1, Math.floor((height - FOOTER_FADE_HEIGHT) / lineHeight));
  // Makes the last scroll offset a whole number of lines, so that the top line is never cut.
  const paddingBottom = lineHeight + (height % lineHeight);
  useAnnouncement(isPlaying ? null : heading);

  useEffect(() => {
    const lineCount = endLineIndex - firstLineIndex;
    const steps = listScrollSteps({ firstLineIndex, lineCount, durationMs }, visibleLineCount);
    const timers = (isPlaying ? steps : steps.slice(0, 1)).map(({ delayMs, topLineIndex }) =>
      setTimeout(
        () => scrollView.current?.scrollTo({ y: topLineIndex * lineHeight, animated: !isReduced }),
        delayMs,
      ),
    );
    return () => timers.forEach(clearTimeout);
  }, [durationMs, endLineIndex, firstLineIndex, isPlaying, isReduced, lineHeight, visibleLineCount]);

  function renderSentence(sentence: string, index: number) {
    const words = sentence.trimEnd();
    const isCurrent = index === sentenceIndex;
    return (
      <Fragment key={index}>
        <TextSpan
          testID={isCurrent ? 'current-sentence' : undefined}
          role="none"
          suppressHighlighting
          color={isCurrent ? 'textPrimary' : 'textSecondary'}
          style={isCurrent && { backgroundColor: highlightColor ?? undefined }}
          onPress={() => seekToSentence(index)}
        >
          {words}
        </TextSpan>
        {sentence.slice(words.length)}
      </Fragment>
    );
  }

  return (
    <Transition style={styles.section}>
      <Text
        variant="title2"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.heading}
      >
        {heading}
      </Text>
      <ScrollView
        ref={scrollView}
        tabIndex={0}
        alwaysBounceVertical={false}
        onLayout={onLayout}
        contentContainerStyle={{ paddingBottom }}
      >
        <LineCounter
          text={sentences.slice(0, sentenceIndex).join('')}
          onCount={(lineCount) => setFirstLineIndex(Math.max(0, lineCount - 1))}
        />
        <LineCounter text={sentences.slice(0, sentenceIndex + 1).join('')} onCount={setEndLineIndex} />
        <NarrationText>{highlightColor ? sentences.map(renderSentence) : sentences.join('')}</NarrationText>
      </ScrollView>
    </Transition>
  );
}

const styles = StyleSheet.create({
  section: { flex: 1, gap: 6 },
  heading: { flexShrink: 0, paddingHorizontal: SPACING.xxl },
});
