import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';

import { countFailedPanels } from '@/components/generation/step-descriptions';
import { Button } from '@/components/ui/button';
import { showErrorToast } from '@/components/ui/error-toast';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import type { Panel } from '@/data/lessons/lesson-schemas';
import { useAppData } from '@/hooks/use-app-data';
import { useIsOnline } from '@/hooks/use-is-online';
import { useContentValue } from '@/hooks/use-lesson';
import { usePageMetrics } from '@/hooks/use-page-metrics';

import { REDRAW_OFFLINE_MESSAGE, useRedrawPanel } from './use-redraw-panel';

function RedrawAllButton({ lessonId }: { lessonId: string }) {
  const { generator } = useAppData();
  const failedCount = useContentValue(lessonId, countFailedPanels);

  if (failedCount < 2) return null;
  return (
    <Button
      label="Redraw all"
      suffix={String(failedCount)}
      variant="overlay"
      size="medium"
      onPress={() => void generator.redrawFailedPanels(lessonId).catch(showErrorToast)}
    />
  );
}

export function FailedArt({ panel, hasCaption = true }: { panel: Panel; hasCaption?: boolean }) {
  const isOnline = useIsOnline();
  const { isLargeText } = usePageMetrics();
  const redrawPanel = useRedrawPanel(panel);

  return (
    <View style={styles.content}>
      {hasCaption && (
        <Text
          aria-hidden
          variant={isLargeText ? 'caption' : 'slideCaption'}
          color="textOnColor"
          align="center"
        >
          {panel.caption}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          label="Redraw"
          icon={RefreshCw}
          variant="onColor"
          size="medium"
          disabled={!isOnline}
          onPress={redrawPanel}
        />
        {isOnline && <RedrawAllButton lessonId={panel.lessonId} />}
      </View>
      <Text variant="footnote" color="textOnColor" align="center">
        {isOnline ? 'This picture didn’t come through.' : REDRAW_OFFLINE_MESSAGE}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'stretch',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
    pointerEvents: 'box-none',
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.md,
  },
});
