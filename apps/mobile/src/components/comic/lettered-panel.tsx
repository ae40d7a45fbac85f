import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Halftone } from '@/components/art/halftone';
import { SPACING } from '@/constants/layout';
import type { KeyTermUse } from '@/data/lessons/key-term-uses';
import type { Panel } from '@/data/lessons/lesson-schemas';
import { useThemeColors } from '@/hooks/use-colors';
import { useContentValue, useLessonTheme, usePanelImageUri } from '@/hooks/use-lesson';
import { useLessonDirection } from '@/hooks/use-lesson-direction';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { type BubbleLayout, TAIL_CLEARANCE } from '@/lib/comic/bubble-layout';
import { getPanelLayout } from '@/lib/comic/panel-layout';
import { countShotRepeats, SHOT_LAYOUTS } from '@/lib/comic/shots';

import { FrameBox } from './frame-box';
import { PanelImage } from './panel-image';
import { type KeyTermHandlers, PanelBubble, PanelCaption } from './panel-lettering';

const ART_PADDING = TAIL_CLEARANCE + SPACING.xs;

interface LetteredPanelProps extends PropsWithChildren {
  panel: Panel;
  keyTermUses?: KeyTermUse[];
  keyTermHandlers?: KeyTermHandlers;
  onImageError?: () => void;
}

/** Draws a panel across the page. `children` are centered on the part of the art that is free of lettering. */
export function LetteredPanel({
  panel,
  keyTermUses = [],
  keyTermHandlers,
  onImageError,
  children,
}: LetteredPanelProps) {
  const theme = useLessonTheme(panel.lessonId);
  const { themeColor, themeSurface, themeText } = useThemeColors(theme);
  const imageUri = usePanelImageUri(panel);
  const { pageWidth, fontScale } = usePageMetrics();
  const direction = useLessonDirection();
  const repeatCount = useContentValue(panel.lessonId, ({ panels }) => countShotRepeats(panels, panel.order));
  const { frame, captionLayout, topBubbles, bottomBubbles } = getPanelLayout(panel, {
    pageWidth,
    fontScale,
    direction,
    repeatCount,
    characters: theme.characters,
    hasArt: imageUri !== null,
  });
  const { enclosesLettering } = SHOT_LAYOUTS[panel.shot];
  const hasFailed = panel.imageStatus === 'failed';
  const topOverlap = -(topBubbles.at(-1)?.marginBottom ?? (hasFailed ? 0 : captionLayout.marginBottom));
  const bottomOverlap = -(bottomBubbles[0]?.marginTop ?? 0);

  const letteringProps = { theme, keyTermUses, keyTermHandlers };
  const renderBubble = (bubble: BubbleLayout) => (
    <PanelBubble key={bubble.bubbleIndex} {...letteringProps} bubble={bubble} frame={frame} />
  );
  const frameBox = (
    <FrameBox frame={frame} backgroundColor={hasFailed ? themeColor : themeSurface}>
      {imageUri ? (
        <PanelImage uri={imageUri} frame={frame} theme={theme} onError={onImageError} />
      ) : (
        <Halftone
          color={hasFailed ? undefined : themeText}
          direction="bottomRight"
          pitch={10}
          opacity={0.18}
        />
      )}
    </FrameBox>
  );

  return (
    <View style={styles.layer}>
      <View style={styles.layer}>
        {enclosesLettering && frameBox}
        {hasFailed ? (
          <View style={{ height: frame.top + frame.slant + SPACING.md }} />
        ) : (
          <PanelCaption {...letteringProps} text={panel.caption} layout={captionLayout} />
        )}
        {topBubbles.map(renderBubble)}
        <View style={styles.layer}>
          {!enclosesLettering && frameBox}
          <View
            style={[
              styles.art,
              { marginLeft: frame.left, width: frame.width, minHeight: frame.imageHeight },
              { paddingTop: ART_PADDING + topOverlap, paddingBottom: ART_PADDING + bottomOverlap },
            ]}
          >
            {children}
          </View>
        </View>
      </View>
      {bottomBubbles.map(renderBubble)}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  art: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
});
