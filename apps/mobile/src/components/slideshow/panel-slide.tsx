import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CancelRedrawButton, RedrawIndicator } from '@/components/comic/redraw-indicator';
import type { Theme } from '@/constants/themes';
import type { TextVariant } from '@/constants/typography';
import type { Panel } from '@/data/lessons/lesson-schemas';
import { useIsPanelRequested } from '@/hooks/use-generation-progress';
import { usePanelImageUri } from '@/hooks/use-lesson';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { findSpeakerRole } from '@/lib/comic/bubble-layout';

import { CaptionedSlide } from './captioned-slide';
import { SlideArt } from './slide-art';
import { SlidePlaceholder } from './slide-placeholder';

const MAX_SHORT_CAPTION_LENGTH = 90;
const MAX_LONG_CAPTION_LENGTH = 140;
/** In a shorter window, half as much text fits under the art. */
const MIN_REGULAR_WINDOW_HEIGHT = 640;

function getCaptionVariant(caption: string, windowHeight: number, isLargeText: boolean): TextVariant {
  if (isLargeText) return 'caption';
  const scaledLength = caption.length * (windowHeight < MIN_REGULAR_WINDOW_HEIGHT ? 2 : 1);
  if (scaledLength <= MAX_SHORT_CAPTION_LENGTH) return 'slideCaption';
  return scaledLength <= MAX_LONG_CAPTION_LENGTH ? 'slideCaptionLong' : 'caption';
}

interface PanelSlideProps {
  panel: Panel;
  theme: Theme;
  isCurrent: boolean;
}

export function PanelSlide({ panel, theme, isCurrent }: PanelSlideProps) {
  const imageUri = usePanelImageUri(panel);
  const { isLargeText } = usePageMetrics();
  const windowHeight = useWindowDimensions().height;
  const [unreadableUri, setUnreadableUri] = useState<string | null>(null);
  const isRequested = useIsPanelRequested(panel.id);

  return (
    <CaptionedSlide
      theme={theme}
      caption={panel.slideCaption}
      captionVariant={getCaptionVariant(panel.slideCaption, windowHeight, isLargeText)}
      isCurrent={isCurrent}
      art={
        imageUri && imageUri !== unreadableUri ? (
          <>
            <SlideArt
              source={imageUri}
              shot={panel.shot}
              speakerRole={findSpeakerRole(panel.bubbles[0], theme.characters)}
              isPanning={isCurrent}
              onError={() => setUnreadableUri(imageUri)}
            />
            {isRequested && isCurrent && (
              <View style={styles.redrawStatus}>
                <RedrawIndicator lessonId={panel.lessonId} />
                <CancelRedrawButton panel={panel} />
              </View>
            )}
          </>
        ) : (
          <SlidePlaceholder panel={panel} theme={theme} isCurrent={isCurrent} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  redrawStatus: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
