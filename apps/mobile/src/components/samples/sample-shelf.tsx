import { useValue } from '@legendapp/state/react';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { LessonCover } from '@/components/art/lesson-cover';
import { showErrorToast } from '@/components/ui/error-toast';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Spinner } from '@/components/ui/progress-ring';
import { ScrollingRow } from '@/components/ui/scrolling-row';
import { Text } from '@/components/ui/text';
import { TintedCard } from '@/components/ui/tinted-card';
import { MIN_TOUCH_TARGET, PAGE_MARGIN, SPACING } from '@/constants/layout';
import { SAMPLES } from '@/constants/samples';
import { getTheme } from '@/constants/themes';
import { useAppData } from '@/hooks/use-app-data';
import { useColors } from '@/hooks/use-colors';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { formatCount } from '@/lib/format';

import { type SampleButtonProps, useSampleButtons } from './use-sample-buttons';

const COVER_WIDTH = 40;

function SampleCard({
  sample,
  isOpening,
  label,
  onPress,
  style,
}: SampleButtonProps & Pick<ViewProps, 'style'>) {
  const theme = getTheme(sample.themeId);
  const iconProps = { size: 18, color: useColors().textSecondary };
  return (
    <PressableScale aria-busy={isOpening} onPress={onPress} style={style}>
      <TintedCard
        aria-label={label}
        style={styles.card}
        theme={theme}
        overline={theme.name}
        title={sample.title}
        description={`${formatCount(sample.panelCount, 'panel')} · ${sample.minuteCount} min read`}
        leading={
          <LessonCover
            theme={theme}
            title={sample.title}
            imageSource={sample.coverSource}
            width={COVER_WIDTH}
          />
        }
        trailing={isOpening ? <Spinner {...iconProps} /> : <ChevronRight {...iconProps} />}
      />
    </PressableScale>
  );
}

/** The samples that are not in the Library. An empty Library shows them even after Hide. */
export function SampleShelf() {
  const { lessons, settings } = useAppData();
  const isNarrow = useIsNarrow();
  const getButtonProps = useSampleButtons();
  const lessonIds = useValue(lessons.lessonIds$);
  const isHidden = useValue(settings.settings$.isSampleShelfHidden);
  const samples = SAMPLES.filter(({ lessonId }) => !lessonIds.includes(lessonId));
  const canHide = lessonIds.length > 0;
  if (samples.length === 0 || (canHide && isHidden)) return null;

  const isStacked = isNarrow || samples.length === 1;
  const cards = samples.map((sample) => (
    <SampleCard key={sample.name} {...getButtonProps(sample)} style={!isStacked && styles.scrollingCard} />
  ));

  return (
    <View testID="sample-shelf" style={styles.shelf}>
      <View style={styles.heading}>
        <Text variant="headline" role="heading" style={styles.title}>
          Try a sample
        </Text>
        {canHide && (
          <PressableScale
            aria-label="Hide samples"
            onPress={() => settings.updateSettings({ isSampleShelfHidden: true }).catch(showErrorToast)}
            style={styles.hideButton}
          >
            <Text variant="label" color="textSecondary">
              Hide
            </Text>
          </PressableScale>
        )}
      </View>
      <View style={styles.cards}>{isStacked ? cards : <ScrollingRow>{cards}</ScrollingRow>}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { paddingTop: SPACING.md },
  heading: { minHeight: MIN_TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingStart: PAGE_MARGIN },
  hideButton: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: PAGE_MARGIN },
  cards: { gap: SPACING.sm, paddingHorizontal: PAGE_MARGIN },
  card: { flexGrow: 1 },
  scrollingCard: { width: 290, flexGrow: 1 },
});
