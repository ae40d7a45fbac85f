import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Headphones from 'lucide-react-native/icons/headphones';
import Layers from 'lucide-react-native/icons/layers';
import type { PropsWithChildren } from 'react';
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
import { formatPosition } from '@/data/lessons/lesson-outline';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useThemeColors } from '@/hooks/use-colors';
import { useFinalCount, useLessonTheme, useLessonTitle } from '@/hooks/use-lesson';
import { usePageMetrics } from '@/hooks/use-page-metrics';

import { ReadingProgressBar } from './reading-progress-bar';

/** The two button labels at font scale 1, and everything else in the expanded bar. */
const LABELS_WIDTH = 120;
const CONTROLS_WIDTH = 252;
const MIN_PAGE_WIDTH_WITH_THEME_NAME = 375;
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

interface LessonTopBarProps {
  lessonId: string;
  isCollapsed: boolean;
  /** `null` outside the comic. */
  panelIndex: number | null;
  onOpenActions: () => void;
}

function CollapsedTitle({ lessonId, panelIndex }: Pick<LessonTopBarProps, 'lessonId' | 'panelIndex'>) {
  const panelCount = useFinalCount(lessonId, 'panelCount');
  const title = useLessonTitle(lessonId);
  const theme = useLessonTheme(lessonId);
  const { themeText } = useThemeColors(theme);
  const { pageWidth, isLargeText } = usePageMetrics();
  const hasThemeName = panelIndex === null || (pageWidth >= MIN_PAGE_WIDTH_WITH_THEME_NAME && !isLargeText);

  return (
    <Transition hiddenOffset={SPACING.sm}>
      <Text {...TEXT_PROPS} variant="headline" align="left">
        {title}
      </Text>
      <View style={styles.theme}>
        <ThemeIcon theme={theme} size={13} />
        {hasThemeName && (
          <Text {...TEXT_PROPS} variant="footnote" style={[styles.themeName, { color: themeText }]}>
            {theme.name}
          </Text>
        )}
        {panelIndex !== null && (
          <Text
            {...TEXT_PROPS}
            testID="reading-position"
            variant="footnote"
            color="textSecondary"
            style={styles.position}
          >
            {hasThemeName && '· '}
            {panelCount === null && 'Panel '}
            {formatPosition(panelIndex, panelCount)}
          </Text>
        )}
      </View>
    </Transition>
  );
}

/** `children` join the buttons when those are icons. */
function StudyButtons({
  lessonId,
  hasLabels,
  children,
}: PropsWithChildren<{ lessonId: string; hasLabels: boolean }>) {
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
      {children}
    </FloatingSurface>
  );
}

export function LessonTopBar({ lessonId, isCollapsed, panelIndex, onOpenActions }: LessonTopBarProps) {
  const { goBack } = useAppNavigation();
  const { pageWidth, fontScale } = usePageMetrics();
  const canFitLabels = pageWidth >= CONTROLS_WIDTH + LABELS_WIDTH * Math.min(fontScale, MAX_BAR_FONT_SCALE);
  const isComplete = useFinalCount(lessonId, 'panelCount') !== null;

  const optionsButton = (
    <IconButton
      icon={Ellipsis}
      label="Lesson options"
      variant={isCollapsed ? 'plain' : 'floating'}
      onPress={onOpenActions}
    />
  );
  const buttons = (
    <Transition key={String(isCollapsed)} style={[styles.buttons, !isCollapsed && styles.expandedButtons]}>
      <StudyButtons lessonId={lessonId} hasLabels={canFitLabels && !isCollapsed}>
        {isCollapsed && optionsButton}
      </StudyButtons>
      {!isCollapsed && optionsButton}
    </Transition>
  );

  return (
    <View style={styles.bar}>
      <TopBar onBack={goBack} trailing={buttons}>
        {isCollapsed && <CollapsedTitle lessonId={lessonId} panelIndex={panelIndex} />}
      </TopBar>
      <Transition isVisible={isCollapsed} style={styles.bottomEdge}>
        {isComplete && panelIndex !== null ? (
          <ReadingProgressBar lessonId={lessonId} panelIndex={panelIndex} />
        ) : (
          <Divider />
        )}
      </Transition>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { zIndex: 1 },
  theme: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  themeName: { flexShrink: 1 },
  position: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  // Over the list, so that collapsing does not resize it.
  bottomEdge: { position: 'absolute', top: '100%', left: 0, right: 0 },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // Uses the gaps that TopBar leaves around its empty title.
  expandedButtons: { marginStart: -SPACING.lg },
  button: { paddingHorizontal: 13, gap: 7 },
});
