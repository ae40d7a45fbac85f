import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AvatarBubble } from '@/components/art/avatar-bubble';
import { CaptionBox } from '@/components/art/caption-box';
import { SpeechBubble } from '@/components/art/speech-bubble';
import { PressableScale } from '@/components/ui/pressable-scale';
import { TextSpan } from '@/components/ui/text';
import type { Theme } from '@/constants/themes';
import { FONT_FAMILIES } from '@/constants/typography';
import type { KeyTerm, KeyTermUse } from '@/data/lessons/key-term-uses';
import {
  BUBBLE_SLOT_INSET,
  type BubbleLayout,
  getBubbleTail,
  getMinSlotWidth,
} from '@/lib/comic/bubble-layout';
import { type CaptionLayout, FRAME_STROKE_WIDTH, type PanelFrame } from '@/lib/comic/panel-frame';
import { hasNonLatinLetters } from '@/lib/text';
import { replaceTextRanges } from '@/lib/text-children';
import { getThemeColors } from '@/lib/theme-colors';

// Lettering is hidden from screen readers, which read the panel's label and actions instead.

export interface KeyTermHandlers {
  onPress: (keyTerms: KeyTerm[]) => void;
  onLongPress: () => void;
}

interface LetteringProps {
  theme: Theme;
  keyTermUses: KeyTermUse[];
  keyTermHandlers?: KeyTermHandlers;
}

/** Returns spans rather than a component, because Text reads its direction from its children. */
function renderKeyTermSpans(text: string, keyTermUses: KeyTermUse[], theme: Theme): ReactNode {
  const color = getThemeColors(theme, 'light').themeTextOnLight;
  return replaceTextRanges(text, keyTermUses, (term, key) => (
    <TextSpan key={key} style={[styles.keyTerm, hasNonLatinLetters(term) && styles.systemKeyTerm, { color }]}>
      {term}
    </TextSpan>
  ));
}

/** Without a key term it passes touches to the panel, but stays mounted: terms are streamed after their panel. */
function KeyTermTarget({
  keyTermUses,
  keyTermHandlers,
  children,
}: PropsWithChildren<Omit<LetteringProps, 'theme'>>) {
  if (!keyTermHandlers) return children;
  return (
    <PressableScale
      tabIndex={-1}
      onPress={() => keyTermHandlers.onPress(keyTermUses)}
      onLongPress={keyTermHandlers.onLongPress}
      style={keyTermUses.length === 0 && styles.inert}
    >
      {children}
    </PressableScale>
  );
}

interface PanelCaptionProps extends LetteringProps {
  text: string;
  layout: CaptionLayout;
}

export function PanelCaption({ text, layout, theme, keyTermUses, keyTermHandlers }: PanelCaptionProps) {
  const { side, inset, maxWidth, marginBottom, rotationDegrees } = layout;
  const ownUses = keyTermUses.filter((use) => use.bubbleIndex === null);
  const isLeft = side === 'left';
  const flushStyle = isLeft ? styles.flushLeft : styles.flushRight;

  return (
    <View
      aria-hidden
      style={[
        styles.layer,
        styles[side],
        { maxWidth, marginBottom },
        isLeft ? { marginLeft: inset } : { marginRight: inset },
      ]}
    >
      <KeyTermTarget keyTermUses={ownUses} keyTermHandlers={keyTermHandlers}>
        <CaptionBox
          text={renderKeyTermSpans(text, ownUses, theme)}
          maxWidth={maxWidth}
          style={rotationDegrees === 0 ? flushStyle : { transform: [{ rotate: `${rotationDegrees}deg` }] }}
        />
      </KeyTermTarget>
    </View>
  );
}

interface PanelBubbleProps extends LetteringProps {
  bubble: BubbleLayout;
  frame: PanelFrame;
}

export function PanelBubble({ bubble, frame, theme, keyTermUses, keyTermHandlers }: PanelBubbleProps) {
  const { text, side, avatarRole, speakerLabel, marginTop, marginBottom } = bubble;
  const ownUses = keyTermUses.filter((use) => use.bubbleIndex === bubble.bubbleIndex);
  const spans = renderKeyTermSpans(text, ownUses, theme);
  const minWidth = getMinSlotWidth(bubble, frame.pageWidth);
  // A speaker can be "mRNA" or "Co".
  const speakerStyle = { color: theme.primaryColor, textTransform: 'none' } as const;

  return (
    <View
      aria-hidden
      style={[styles.layer, styles.slot, styles[side], { minWidth, marginTop, marginBottom }]}
    >
      <KeyTermTarget keyTermUses={ownUses} keyTermHandlers={keyTermHandlers}>
        {avatarRole ? (
          <AvatarBubble text={text} theme={theme} characterRole={avatarRole} side={side}>
            {spans}
          </AvatarBubble>
        ) : (
          <SpeechBubble
            text={text}
            overline={speakerLabel ? { text: speakerLabel, style: speakerStyle } : undefined}
            getTail={({ width }) => getBubbleTail(bubble, width, frame)}
          >
            {spans}
          </SpeechBubble>
        )}
      </KeyTermTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  // Lettering that precedes the art covers its edge.
  layer: { zIndex: 1, pointerEvents: 'box-none' },
  left: { alignSelf: 'flex-start' },
  right: { alignSelf: 'flex-end' },
  inert: { pointerEvents: 'none' },
  flushLeft: { borderTopWidth: FRAME_STROKE_WIDTH, borderLeftWidth: FRAME_STROKE_WIDTH },
  flushRight: { borderTopWidth: FRAME_STROKE_WIDTH, borderRightWidth: FRAME_STROKE_WIDTH },
  slot: { alignItems: 'center', marginHorizontal: BUBBLE_SLOT_INSET },
  keyTerm: { fontFamily: FONT_FAMILIES.comicExtraBold, textDecorationLine: 'underline' },
  systemKeyTerm: { fontFamily: 'System', fontWeight: '800' },
});
