import { StyleSheet, View } from 'react-native';

import { Halftone } from '@/components/art/halftone';
import { FailedArt } from '@/components/comic/failed-art';
import { PendingArt } from '@/components/comic/pending-art';
import { Transition } from '@/components/ui/transition';
import { SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import type { Panel } from '@/data/lessons/lesson-schemas';
import { useThemeColors } from '@/hooks/use-colors';
import { useIsPanelRequested } from '@/hooks/use-generation-progress';

export const CAPTION_OVERLAP = 28;

interface SlidePlaceholderProps {
  panel: Panel;
  theme: Theme;
  minHeight: number;
  /** An off-screen slide omits its buttons, which could otherwise take keyboard focus. */
  isCurrent: boolean;
}

/** Replaces an image that is pending or failed. It grows to fit its message. */
export function SlidePlaceholder({ panel, theme, minHeight, isCurrent }: SlidePlaceholderProps) {
  const { themeColor, themeSurface, themeText } = useThemeColors(theme);
  const isRequested = useIsPanelRequested(panel.id);
  const hasFailed = panel.imageStatus === 'failed' && !isRequested;

  return (
    <View style={[styles.placeholder, { minHeight, backgroundColor: hasFailed ? themeColor : themeSurface }]}>
      <Halftone color={hasFailed ? undefined : themeText} direction="bottomRight" pitch={10} />
      {isCurrent && (
        <Transition>
          {hasFailed ? (
            <FailedArt panel={panel} hasCaption={false} />
          ) : (
            <PendingArt lessonId={panel.lessonId} isRequested={isRequested} />
          )}
        </Transition>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    justifyContent: 'center',
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md + CAPTION_OVERLAP,
  },
});
