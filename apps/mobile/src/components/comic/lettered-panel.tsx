import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Halftone } from '@/components/art/halftone';
import { SPACING } from '@/constants/layout';
import type { Panel } from '@/data/lessons/lesson-schemas';
import { useThemeColors } from '@/hooks/use-colors';
import { useLessonTheme, usePanelImageUri } from '@/hooks/use-lesson';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { getBubbleLayouts, getTopOverlap } from '@/lib/comic/bubble-layout';
import { getPanelFrame } from '@/lib/comic/panel-frame';

import { FrameBox } from './frame-box';
import { PanelImage } from './panel-image';
import { PanelBubbles, PanelCaption } from './panel-lettering';

interface LetteredPanelProps extends PropsWithChildren {
  panel: Panel;
  /** Shown in the bottom corner of the art that no bubble covers. */
  cornerButton?: ReactNode;
  onImageError?: () => void;
}

/** Draws a panel across the page. `children` are centered on the part of the art that is free of lettering. */
export function LetteredPanel({ panel, cornerButton, onImageError, children }: LetteredPanelProps) {
  const theme = useLessonTheme(panel.lessonId);
  const { themeColor, themeSurface, themeText } = useThemeColors(theme);
  const imageUri = usePanelImageUri(panel);
  const frame = getPanelFrame(panel.order, usePageMetrics().pageWidth);
  const { imageSize } = frame;

  const { topBubbles, bottomBubbles } = getBubbleLayouts(panel.bubbles, frame, {
    characters: theme.characters,
    hasArt: imageUri !== null,
  });
  const hasFailed = panel.imageStatus === 'failed';
  const cornerPosition =
    bottomBubbles[0]?.side === 'right' ? { left: 0, bottom: 0 } : { right: 0, bottom: frame.slant };

  return (
    <View style={styles.layer}>
      <View style={styles.layer}>
        <FrameBox frame={frame} backgroundColor={hasFailed ? themeColor : themeSurface}>
          {imageUri ? (
            <PanelImage uri={imageUri} imageSize={imageSize} theme={theme} onError={onImageError} />
          ) : (
            <Halftone
              color={hasFailed ? undefined : themeText}
              direction="bottomRight"
              pitch={10}
              opacity={0.18}
            />
          )}
        </FrameBox>
        {hasFailed ? (
          <View style={{ height: frame.top + frame.slant + SPACING.md }} />
        ) : (
          <PanelCaption panel={panel} frame={frame} />
        )}
        <PanelBubbles bubbles={topBubbles} frame={frame} theme={theme} />
        <View
          style={[
            styles.art,
            { marginLeft: frame.left, width: imageSize, minHeight: imageSize },
            { paddingTop: getTopOverlap(imageSize) + SPACING.sm },
          ]}
        >
          {children}
          <View style={[styles.corner, cornerPosition]}>{cornerButton}</View>
        </View>
      </View>
      <PanelBubbles bubbles={bottomBubbles} frame={frame} theme={theme} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  art: { paddingBottom: 52, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  corner: { position: 'absolute', padding: 9 },
});
