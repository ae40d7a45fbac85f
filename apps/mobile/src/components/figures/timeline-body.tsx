import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';
import { getHardShadow } from '@/constants/shadows';
import { drawArrow, TIMELINE_AXIS_WIDTH } from '@/lib/figures/arrows';
import { FIGURE_PADDING, type FigureLayout, PART_STROKE_WIDTH } from '@/lib/figures/figure-layout';
import { DATE_PADDING, getTimelineLayout, MIN_DATE_WIDTH } from '@/lib/figures/timeline';
import { START_SIDES } from '@/lib/text';
import { getRowDirectionStyle } from '@/lib/text-style';

import { DrawingView } from './drawing-view';
import { type FigureBodyProps, figureStyles, FigureText } from './figure-parts';

function DateBox({ date, layout }: { date: string; layout: FigureLayout }) {
  return (
    <View style={[styles.date, figureStyles.outlined]}>
      <FigureText lineWidth={layout.contentWidth - 2 * DATE_PADDING.x} variant="figureNumber" align="center">
        {date}
      </FigureText>
    </View>
  );
}

export function TimelineBody({ figure: { events }, layout }: FigureBodyProps<'timeline'>) {
  const { colors, direction } = layout;
  const { isStacked, axisOffset, labelOffset } = getTimelineLayout(events, layout);
  const rowStyle = getRowDirectionStyle(direction);
  const arrow = drawArrow('down', colors.themeColor);

  return (
    <View style={styles.timeline}>
      <View
        style={[styles.axis, { [START_SIDES[direction]]: FIGURE_PADDING + axisOffset - arrow.width / 2 }]}
      >
        <View style={[styles.axisLine, { backgroundColor: colors.themeColor }]} />
        <DrawingView drawing={arrow} />
      </View>
      {events.map(({ date, label }, eventIndex) => (
        <View key={eventIndex} style={styles.event}>
          {isStacked && (
            <View style={rowStyle}>
              <DateBox date={date} layout={layout} />
            </View>
          )}
          <View style={[styles.centered, rowStyle, { gap: labelOffset - 2 * axisOffset }]}>
            <View style={[styles.centered, { minWidth: 2 * axisOffset }]}>
              {!isStacked && <DateBox date={date} layout={layout} />}
            </View>
            <FigureText lineWidth={layout.contentWidth - labelOffset} style={figureStyles.flexible}>
              {label}
            </FigureText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    paddingHorizontal: FIGURE_PADDING,
    paddingTop: 9,
    paddingBottom: 28,
  },
  axis: { position: 'absolute', top: 0, bottom: 9, alignItems: 'center' },
  axisLine: {
    flex: 1,
    width: TIMELINE_AXIS_WIDTH,
    // Hides the seam between the line and the arrow.
    marginBottom: -1,
    borderLeftWidth: PART_STROKE_WIDTH,
    borderRightWidth: PART_STROKE_WIDTH,
    borderColor: FIXED_COLORS.outline,
  },
  event: { minHeight: 52, justifyContent: 'center', gap: 5, paddingVertical: 6 },
  centered: { alignItems: 'center' },
  date: {
    flexShrink: 1,
    minWidth: MIN_DATE_WIDTH,
    paddingHorizontal: DATE_PADDING.x - PART_STROKE_WIDTH,
    paddingVertical: DATE_PADDING.y - PART_STROKE_WIDTH,
    backgroundColor: FIXED_COLORS.captionFill,
    boxShadow: getHardShadow(2),
    transform: [{ rotate: '-3deg' }],
  },
});
