import { StyleSheet, View } from 'react-native';

import { Halftone } from '@/components/art/halftone';
import { FailedArt } from '@/components/comic/failed-art';
import { PendingArt } from '@/components/comic/pending-art';
import { CancelRedrawButton } from '@/components/comic/redraw-indicator';
import { Transition } from '@/components/ui/transition';
import { SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import type { Panel } from '@/data/lessons/lesson-schemas';
import { useThemeColors } from '@/hooks/use-colors';
import { useIsPanelRequested } from '@/hooks/use-generation-progress';

import { CAPTION_OVERLAP, HEADER_FADE_HEIGHT } from './captioned-slide';

interface SlidePlaceholderProps {
  panel: Panel;
  theme: Theme;
  /** An off-screen slide omits its buttons, which could otherwise take keyboard focus. */
  isCurrent: boolean;
}

/** Replaces an image that is pending, failed or unreadable. It grows to fit its message. */
export function SlidePlaceholder({ panel, theme, isCurrent }: SlidePlaceholderProps) {
  const { themeColor, themeSurface, themeText } = useThemeColors(theme);
  const isRequested = useIsPanelRequested(panel.id);
  const hasFailed = panel.imageStatus !== 'pending' && !isRequested;

  return (
    <View style={[styles.placeholder, { backgroundColor: hasFailed ? themeColor : themeSurface }]}>
      <Halftone color={hasFailed ? undefined : themeText} direction="bottomRight" pitch={10} />
      {isCurrent && (
        <Transition>
          {hasFailed ? (
            <FailedArt panel={panel} hasCaption={false} />
          ) : (
            <PendingArt lessonId={panel.lessonId} isRequested={isRequested} />
          )}
          {isRequested && panel.imageStatus !== 'pending' && <CancelRedrawButton panel={panel} />}
        </Transition>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingTop: HEADER_FADE_HEIGHT,
    paddingBottom: SPACING.md + CAPTION_OVERLAP,
  },
});
