import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { isSameMonth } from 'date-fns/isSameMonth';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { PressableScale } from '@/components/ui/pressable-scale';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import { announceMessage } from '@/lib/announce';
import { splitIntoBatches } from '@/lib/batches';
import { formatIsoDate, isPastDate } from '@/lib/calendar-date';
import { formatMonth, formatWeekdayDate } from '@/lib/format';
import { playHaptic } from '@/lib/haptics';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];
const MAX_WEEK_COUNT = 6;
const CELL_TEXT_PROPS = { align: 'center', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;

interface MonthCalendarProps {
  /** YYYY-MM-DD. */
  selectedDate: string;
  now: Date;
  onSelect: (date: string) => void;
}

function DayButton({ day, selectedDate, now, onSelect }: MonthCalendarProps & { day: Date }) {
  const { textPrimary } = useColors();
  const date = formatIsoDate(day);
  const isSelected = date === selectedDate;
  const isPast = isPastDate(date, now);
  const unselectedColor = isPast ? 'borderStrong' : 'textPrimary';

  function selectDay(): void {
    playHaptic('selection');
    onSelect(date);
  }

  return (
    <PressableScale
      role="radio"
      aria-label={formatWeekdayDate(date, now, 'long')}
      aria-checked={isSelected}
      disabled={isPast}
      onPress={selectDay}
      style={[styles.cell, styles.day]}
    >
      <View
        style={[
          styles.circle,
          date === formatIsoDate(now) && { borderWidth: 1, borderColor: textPrimary },
          isSelected && { backgroundColor: textPrimary },
        ]}
      >
        <Text {...CELL_TEXT_PROPS} variant="rowLabel" color={isSelected ? 'textInverse' : unselectedColor}>
          {day.getDate()}
        </Text>
      </View>
    </PressableScale>
  );
}

/** Selects today or a later day. */
export function MonthCalendar(props: MonthCalendarProps) {
  const { selectedDate, now } = props;
  const [month, setMonth] = useState(() => startOfMonth(max([parseISO(selectedDate), now])));
  const days = eachDayOfInterval({ start: startOfWeek(month), end: endOfWeek(endOfMonth(month)) });

  function changeMonth(monthOffset: number): void {
    const nextMonth = addMonths(month, monthOffset);
    setMonth(nextMonth);
    announceMessage(formatMonth(nextMonth, now));
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <Text
          variant="headline"
          role="heading"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.month}
        >
          {formatMonth(month, now)}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          variant="plain"
          disabled={month <= now}
          onPress={() => changeMonth(-1)}
        />
        <IconButton icon={ChevronRight} label="Next month" variant="plain" onPress={() => changeMonth(1)} />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {WEEKDAY_INITIALS.map((initial, weekdayIndex) => (
          <Text
            key={weekdayIndex}
            {...CELL_TEXT_PROPS}
            variant="overline"
            color="textSecondary"
            style={styles.cell}
          >
            {initial}
          </Text>
        ))}
      </View>
      <View style={styles.weeks}>
        {splitIntoBatches(days, WEEKDAY_INITIALS.length).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.row}>
            {week.map((day) =>
              isSameMonth(day, month) ? (
                <DayButton key={day.getDay()} {...props} day={day} />
              ) : (
                <View key={day.getDay()} style={styles.cell} />
              ),
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { padding: SPACING.xs, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1, paddingStart: SPACING.md },
  weekdays: { paddingVertical: SPACING.xs },
  // A sheet grows upward, so a height that varied by month would move the month buttons.
  weeks: { height: MAX_WEEK_COUNT * MIN_TOUCH_TARGET, justifyContent: 'space-around' },
  cell: { flex: 1 },
  day: { height: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  circle: { width: 40, height: 40, justifyContent: 'center', borderRadius: RADII.round },
});
