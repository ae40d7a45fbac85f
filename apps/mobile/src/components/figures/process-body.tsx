import { StyleSheet, View } from 'react-native';

import { NumberBox } from '@/components/art/number-box';
import { FIXED_COLORS } from '@/constants/colors';
import { getHardShadow } from '@/constants/shadows';
import { drawArrow } from '@/lib/figures/arrows';
import {
  FIGURE_PADDING,
  PART_STROKE_WIDTH,
  STEP_NUMBER_GAP,
  STEP_NUMBER_SIZE,
} from '@/lib/figures/figure-layout';
import { getStepTextWidth, STEP_GAP, STEP_PADDING, STEP_SHADOW_OFFSET } from '@/lib/figures/process';
import { getRowDirectionStyle } from '@/lib/text-style';

import { DrawingView } from './drawing-view';
import { type FigureBodyProps, figureStyles, FigureText } from './figure-parts';
import { CycleBadge, ReturnPathSegment } from './return-path';

function getStepPosition(stepIndex: number, stepCount: number) {
  if (stepIndex === 0) return 'first';
  return stepIndex === stepCount - 1 ? 'last' : 'middle';
}

export function ProcessBody({ figure: { steps, isCycle }, layout }: FigureBodyProps<'process'>) {
  const { colors, direction } = layout;
  const rowStyle = getRowDirectionStyle(direction);
  // Large text needs the box's whole width, so the number goes above it.
  const boxStyle = layout.isLargeText ? styles.stackedBox : [styles.inlineBox, rowStyle];
  const textWidth = getStepTextWidth(isCycle, layout) - 2 * PART_STROKE_WIDTH;

  return (
    <View style={[styles.steps, { backgroundColor: colors.themeTint }]}>
      {steps.map(({ label, detail }, stepIndex) => (
        <View key={stepIndex} style={rowStyle}>
          <View style={figureStyles.flexible}>
            <View style={[styles.box, figureStyles.outlined, boxStyle]}>
              <View style={rowStyle}>
                <NumberBox value={stepIndex + 1} size={STEP_NUMBER_SIZE} fill={FIXED_COLORS.captionFill} />
              </View>
              <View style={styles.text}>
                <FigureText
                  lineWidth={textWidth}
                  variant="figureLabel"
                  style={{ color: colors.themeTextOnLight }}
                >
                  {label}
                </FigureText>
                <FigureText lineWidth={textWidth}>{detail}</FigureText>
              </View>
            </View>
            {stepIndex > 0 && (
              <DrawingView drawing={drawArrow('down', colors.themeColor)} style={styles.arrow} />
            )}
          </View>
          {isCycle && (
            <ReturnPathSegment position={getStepPosition(stepIndex, steps.length)} layout={layout} />
          )}
        </View>
      ))}
      {isCycle && <CycleBadge layout={layout} />}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: STEP_GAP,
    paddingHorizontal: FIGURE_PADDING,
    paddingTop: 14,
    paddingBottom: 14 + STEP_SHADOW_OFFSET,
  },
  box: {
    paddingHorizontal: STEP_PADDING.x,
    paddingVertical: STEP_PADDING.y,
    backgroundColor: FIXED_COLORS.bubbleFill,
    boxShadow: getHardShadow(STEP_SHADOW_OFFSET),
  },
  inlineBox: { alignItems: 'center', gap: STEP_NUMBER_GAP },
  stackedBox: { gap: 4 },
  text: { flexGrow: 1, flexShrink: 1 },
  arrow: { position: 'absolute', top: -STEP_GAP - PART_STROKE_WIDTH / 2, alignSelf: 'center' },
});
