import { StyleSheet, View } from 'react-native';

import { CaptionBox } from '@/components/art/caption-box';
import { GuideMessage } from '@/components/art/guide-message';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { ScreenTitle } from '@/components/ui/screen-title';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import { useDraft } from '@/hooks/use-draft';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePageMetrics } from '@/hooks/use-page-metrics';

import { getGuideLine } from './guide-lines';

function GuideLine({ theme }: { theme: Theme }) {
  const text = getGuideLine(useDraft());
  const { isLargeText } = usePageMetrics();
  // Beside the avatar, large text fits one word on a line and pushes the form out of view.
  return isLargeText ? <CaptionBox text={text} /> : <GuideMessage theme={theme} text={text} />;
}

export function CreateHeader({ theme }: { theme: Theme }) {
  const isOnline = useIsOnline();
  return (
    <>
      <ScreenTitle title="Create" />
      <View style={styles.guide}>{isOnline ? <GuideLine theme={theme} /> : <OfflineBanner />}</View>
    </>
  );
}

const styles = StyleSheet.create({
  guide: {
    minHeight: 92,
    justifyContent: 'center',
    marginTop: SPACING.sm,
    marginBottom: SPACING.xs,
    marginHorizontal: PAGE_MARGIN,
  },
});
