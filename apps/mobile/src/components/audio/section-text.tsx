import { Fragment, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';

import { Text, TextSpan } from '@/components/ui/text';
import { Transition } from '@/components/ui/transition';
import { SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useMotion } from '@/hooks/use-motion';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import type { PlayerHandle } from '@/hooks/use-player';

interface SectionTextProps {
  heading: string;
  player: PlayerHandle;
  /** The background of the current sentence; `null` shows plain text. */
  highlightColor: string | null;
}

/** The current section's narration. It follows the spoken sentence, and a tap on another seeks to it. */
export function SectionText({ heading, player, highlightColor }: SectionTextProps) {
  const { sentences, sentenceIndex, seekToSentence } = player;
  const scrollView = useRef<ScrollViewInstance>(null);
  const { isReduced } = useMotion();
  const { size, onLayout } = useLayoutSize();
  const lineHeight = TEXT_STYLES.body.lineHeight * usePageMetrics().fontScale;
  // Makes the last scroll offset a whole number of lines, so that the top line is never cut.
  const paddingBottom = lineHeight + ((size?.height ?? 0) % lineHeight);
  useAnnouncement(player.isPlaying ? null : heading);

  function scrollPastSpokenText(event: LayoutChangeEvent): void {
    const lastLineTop = event.nativeEvent.layout.height - lineHeight;
    scrollView.current?.scrollTo({ y: Math.max(0, lastLineTop), animated: !isReduced });
  }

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
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <View>
          {/* A nested text span reports no layout, so an invisible copy of the spoken text is measured. */}
          <View aria-hidden style={styles.measurement} onLayout={scrollPastSpokenText}>
            <Text style={styles.text}>{sentences.slice(0, sentenceIndex).join('')}</Text>
          </View>
          <Text style={styles.text}>
            {highlightColor ? sentences.map(renderSentence) : sentences.join('')}
          </Text>
        </View>
      </ScrollView>
    </Transition>
  );
}

const styles = StyleSheet.create({
  section: { flex: 1, gap: 6 },
  heading: { flexShrink: 0, paddingHorizontal: SPACING.xxl },
  content: { paddingHorizontal: SPACING.xxl },
  text: { fontWeight: '500' },
  measurement: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0, pointerEvents: 'none' },
});
