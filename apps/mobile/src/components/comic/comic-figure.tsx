import { StyleSheet, View } from 'react-native';

import { FigureView } from '@/components/figures/figure-view';
import { SPACING } from '@/constants/layout';
import type { Panel } from '@/data/lessons/lesson-schemas';
import { useLessonTheme } from '@/hooks/use-lesson';

import { PanelActions } from './panel-actions';
import type { PanelModal } from './panel-modals';

interface ComicFigureProps {
  panel: Panel;
  onOpenModal: (modal: PanelModal) => void;
}

/** The figure that follows `panel`. */
export function ComicFigure({ panel, onOpenModal }: ComicFigureProps) {
  const theme = useLessonTheme(panel.lessonId);
  const openOptions = () => onOpenModal({ type: 'figureActions', panelIndex: panel.order });

  if (!panel.figure) return null;
  return (
    <View style={styles.row}>
      <FigureView figure={panel.figure} theme={theme} variant="comic" />
      <PanelActions
        subject={{ kind: 'figure', panel }}
        subjectName={`the figure “${panel.figure.title}”`}
        onExplain={() => onOpenModal({ type: 'explain', panelIndex: panel.order, kind: 'figure' })}
        onOpenOptions={openOptions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingTop: SPACING.lg },
});
