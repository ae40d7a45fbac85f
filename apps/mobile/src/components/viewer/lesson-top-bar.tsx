import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Headphones from 'lucide-react-native/icons/headphones';
import Layers from 'lucide-react-native/icons/layers';
import { StyleSheet, View } from 'react-native';

import { ThemeIcon } from '@/components/art/theme-icon';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { FloatingSurface } from '@/components/ui/floating-surface';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TopBar } from '@/components/ui/top-bar';
import { Transition } from '@/components/ui/transition';
import { SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useThemeColors } from '@/hooks/use-colors';
import { useLessonTheme, useLessonTitle } from '@/hooks/use-lesson';
import { usePageMetrics } from '@/hooks/use-page-metrics';

/** The two button labels at font scale 1, and everything else in the expanded bar. */
const LABELS_WIDTH = 120;
const CONTROLS_WIDTH = 252;
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

function CollapsedTitle({ lessonId }: { lessonId: string }) {
  const title = useLessonTitle(lessonId);
  const theme = useLessonTheme(lessonId);
  const { themeText } = useThemeColors(theme);

  return (
    <Transition hiddenOffset={SPACING.sm}>
      <Text {...TEXT_PROPS} variant="headline" align="left">
        {title}
      </Text>
      <View style={styles.theme}>
        <ThemeIcon theme={theme} size={13} />
        <Text {...TEXT_PROPS} variant="footnote" style={{ color: themeText }}>
          {theme.name}
        </Text>
      </View>
    </Transition>
  );
}

function StudyButtons({ lessonId, hasLabels }: { lessonId: string; hasLabels: boolean }) {
  const { pushRoute } = useAppNavigation();
  const buttons = [
    { label: 'Flashcards', icon: Layers, onPress: () => pushRoute(`/lesson/${lessonId}/flashcards`) },
    { label: 'Audio', icon: Headphones, onPress: () => pushRoute(`/lesson/${lessonId}/audio`) },
  ];

  if (hasLabels) {
    return buttons.map((button) => (
      <Button key={button.label} {...button} variant="floating" size="medium" style={styles.button} />
    ));
  }
  return (
    <FloatingSurface>
      {buttons.map((button) => (
        <IconButton key={button.label} {...button} variant="plain" />
      ))}
    </FloatingSurface>
  );
}

interface LessonTopBarProps {
  lessonId: string;
  isCollapsed: boolean;
  onOpenActions: () => void;
}

export function LessonTopBar({ lessonId, isCollapsed, onOpenActions }: LessonTopBarProps) {
  const { goBack } = useAppNavigation();
  const { pageWidth, fontScale } = usePageMetrics();
  const canFitLabels = pageWidth >= CONTROLS_WIDTH + LABELS_WIDTH * Math.min(fontScale, MAX_BAR_FONT_SCALE);

  const buttons = (
    <Transition key={String(isCollapsed)} style={[styles.buttons, !isCollapsed && styles.expandedButtons]}>
      <StudyButtons lessonId={lessonId} hasLabels={canFitLabels && !isCollapsed} />
      {!isCollapsed && <IconButton icon={Ellipsis} label="Lesson options" onPress={onOpenActions} />}
    </Transition>
  );

  return (
    <View style={styles.bar}>
      <TopBar onBack={goBack} trailing={buttons}>
        {isCollapsed && <CollapsedTitle lessonId={lessonId} />}
      </TopBar>
      <Transition isVisible={isCollapsed}>
        <Divider />
      </Transition>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { zIndex: 1 },
  theme: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // Uses the gaps that TopBar leaves around its empty title.
  expandedButtons: { marginStart: -SPACING.lg },
  button: { paddingHorizontal: 13, gap: 7 },
});
