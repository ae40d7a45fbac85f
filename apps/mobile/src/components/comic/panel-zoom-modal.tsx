import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { FloatingSurface } from '@/components/ui/floating-surface';
import { IconButton } from '@/components/ui/icon-button';
import { ModalFrame } from '@/components/ui/modal-frame';
import { TopBar } from '@/components/ui/top-bar';
import { Transition } from '@/components/ui/transition';
import { SPACING } from '@/constants/layout';
import { describePanel, formatPosition } from '@/data/lessons/lesson-outline';
import type { Panel } from '@/data/lessons/lesson-schemas';
import { useColors } from '@/hooks/use-colors';
import { useFinalCount } from '@/hooks/use-lesson';
import { useModal } from '@/hooks/use-modal';
import { usePageMetrics } from '@/hooks/use-page-metrics';
import { MIN_ZOOM_SCALE, ZOOM_STEP, type ZoomTransform } from '@/lib/comic/zoom';

import { LetteredPanel } from './lettered-panel';
import { useZoom } from './use-zoom';

const TOGGLED_ZOOM_FACTOR = 2.5;

interface PanelZoomModalProps {
  panel: Panel;
  initialTransform: ZoomTransform;
  onClose: () => void;
}

export function PanelZoomModal({ panel, initialTransform, onClose }: PanelZoomModalProps) {
  const modal = useModal(onClose);
  const { background } = useColors();
  const { pageWidth } = usePageMetrics();
  const panelCount = useFinalCount(panel.lessonId, 'panelCount');
  const zoom = useZoom(initialTransform);
  const { transform, scaleContent, animateScale, translateContent, resetZoom } = zoom;
  const title = `Panel ${panel.order + 1}`;

  const pinchGesture = usePinchGesture({
    onUpdate: (event) => {
      scaleContent(event.scaleChange, { x: event.focalX, y: event.focalY });
    },
  });
  const panGesture = usePanGesture({
    averageTouches: true,
    onUpdate: (event) => {
      translateContent(event.changeX, event.changeY);
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      if (transform.get().scale > MIN_ZOOM_SCALE) resetZoom();
      else animateScale(TOGGLED_ZOOM_FACTOR, { x, y });
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture);

  const zoomButtons = (
    <FloatingSurface>
      <IconButton
        icon={ZoomOut}
        label="Zoom out"
        variant="plain"
        onPress={() => animateScale(1 / ZOOM_STEP)}
      />
      <IconButton icon={ZoomIn} label="Zoom in" variant="plain" onPress={() => animateScale(ZOOM_STEP)} />
    </FloatingSurface>
  );

  return (
    <ModalFrame
      modal={modal}
      label={`${title}, enlarged`}
      scrimColor="background"
      onRequestClose={modal.dismiss}
      style={styles.frame}
    >
      <Transition isVisible={modal.phase === 'open'} durationName="scrim" style={styles.page}>
        <View style={[styles.bar, { backgroundColor: background }]}>
          <TopBar
            backVariant="close"
            onBack={modal.dismiss}
            title={`Panel ${formatPosition(panel.order, panelCount)}`}
            subtitle="Drag to look around"
            trailing={zoomButtons}
          />
        </View>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} onLayout={zoom.onViewportLayout} style={styles.viewport}>
            <Animated.View
              accessible
              role="img"
              aria-label={describePanel(panel, panelCount)}
              onLayout={zoom.onContentLayout}
              style={[styles.content, { width: pageWidth }, zoom.contentStyle]}
            >
              <LetteredPanel panel={panel} />
            </Animated.View>
          </View>
        </GestureDetector>
      </Transition>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 0 },
  page: { flex: 1, alignSelf: 'stretch' },
  bar: { zIndex: 1 },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  content: { paddingVertical: SPACING.lg },
});
