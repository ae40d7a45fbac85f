import BookOpen from 'lucide-react-native/icons/book-open';
import BookOpenCheck from 'lucide-react-native/icons/book-open-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ImageOff from 'lucide-react-native/icons/image-off';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Sparkle from 'lucide-react-native/icons/sparkle';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { getTheme } from '@/constants/themes';
import { countReviewedCards } from '@/data/lessons/deck-activity';
import type { LessonRecord } from '@/data/lessons/lesson-schemas';
import { useColors, useThemeColors } from '@/hooks/use-colors';
import { formatCount } from '@/lib/format';

import { ProgressLine, StatusLine } from './row-lines';
import { describeScore } from './score-description';

type ChipProps = ComponentProps<typeof Chip>;

function isUnopened({ lastReadAt, finishedAt }: LessonRecord): boolean {
  return lastReadAt === null && finishedAt === null;
}

function listChips(record: LessonRecord): ChipProps[] {
  const { correctAnswerCount, questionCount, deckSummary } = record;
  const score = describeScore(record);
  const missingCount = record.panelCount - record.drawnPanelCount;
  const chips: ChipProps[] = [];

  if (isUnopened(record)) chips.push({ icon: Sparkle, label: 'New', theme: getTheme(record.themeId) });
  if (score) {
    chips.push({
      ...score,
      icon: ListChecks,
      tone: correctAnswerCount === questionCount ? 'known' : undefined,
    });
  }
  if (deckSummary && countReviewedCards(record) > 0) {
    const { knownCardCount, cardCount } = deckSummary;
    chips.push({
      icon: Layers,
      label: `${knownCardCount}/${cardCount} known`,
      'aria-label': `${knownCardCount} of ${formatCount(cardCount, 'card')} known`,
      tone: knownCardCount === cardCount ? 'known' : undefined,
    });
  }
  if (missingCount > 0) {
    chips.push({ icon: ImageOff, label: `${formatCount(missingCount, 'picture')} missing`, tone: 'warning' });
  }
  return chips;
}

function ReadingStatus({ record }: { record: LessonRecord }) {
  const { panelCount, lastPanelIndex, finishedAt } = record;
  const { textSecondary } = useColors();
  const { themeText } = useThemeColors(getTheme(record.themeId));
  const lineProps = { color: textSecondary, detail: formatCount(panelCount, 'panel') };
  if (isUnopened(record)) return <StatusLine {...lineProps} icon={CircleCheck} label="Ready" />;
  if (finishedAt !== null) return <StatusLine {...lineProps} icon={BookOpenCheck} label="Finished" />;

  const panelNumber = (lastPanelIndex ?? 0) + 1;
  return (
    <>
      <StatusLine
        icon={BookOpen}
        color={themeText}
        label="Reading"
        detail={`Panel ${panelNumber} of ${panelCount}`}
      />
      <ProgressLine label="Panels read" progress={panelNumber / panelCount} color={themeText} />
    </>
  );
}

/** How far a ready lesson has been read and practiced. */
export function ReadyStatus({ record }: { record: LessonRecord }) {
  const chips = listChips(record);
  const accessibleName = chips.map((chip) => chip['aria-label'] ?? chip.label).join(', ');
  return (
    <>
      <ReadingStatus record={record} />
      {chips.length > 0 && (
        <View role="group" aria-label={accessibleName} style={styles.chips}>
          {chips.map((chip) => (
            <Chip key={chip.label} {...chip} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
