import { StyleSheet, View } from 'react-native';

import { drawArrow } from '@/lib/figures/arrows';
import { FIGURE_PADDING, type FigureLayout } from '@/lib/figures/figure-layout';
import { CYCLE_BADGE, RETURN_PATH, STEP_GAP } from '@/lib/figures/process';

import { DrawingView } from './drawing-view';

const { margin, offset, strokeWidth, cornerRadius } = RETURN_PATH;
const BADGE_INSET = FIGURE_PADDING + margin - offset - CYCLE_BADGE.width / 2;

interface ReturnPathSegmentProps {
  position: 'first' | 'middle' | 'last';
  layout: FigureLayout;
}

/** The part of a cycle's return path beside one step. Borders draw it, so it needs no measurement. */
export function ReturnPathSegment({ position, layout: { colors, direction } }: ReturnPathSegmentProps) {
  return (
    <View style={[styles.margin, direction === 'rtl' && styles.mirrored]}>
      <View style={[styles.segment, styles[position], { borderColor: colors.themeColor }]} />
      {position === 'first' && (
        <DrawingView drawing={drawArrow('left', colors.themeColor)} style={styles.arrow} />
      )}
    </View>
  );
}

export function CycleBadge({ layout: { direction } }: { layout: FigureLayout }) {
  return (
    <View style={[styles.badgeColumn, direction === 'ltr' ? { right: BADGE_INSET } : { left: BADGE_INSET }]}>
      <DrawingView drawing={CYCLE_BADGE} />
    </View>
  );
}

const styles = StyleSheet.create({
  margin: { width: margin, justifyContent: 'center' },
  mirrored: { transform: [{ scaleX: -1 }] },
  segment: {
    position: 'absolute',
    top: 0,
    bottom: -STEP_GAP,
    width: offset + strokeWidth / 2,
    borderRightWidth: strokeWidth,
  },
  first: {
    top: '50%',
    marginTop: -strokeWidth / 2,
    borderTopWidth: strokeWidth,
    borderTopRightRadius: cornerRadius,
  },
  middle: {},
  last: {
    bottom: '50%',
    marginBottom: -strokeWidth / 2,
    borderBottomWidth: strokeWidth,
    borderBottomRightRadius: cornerRadius,
  },
  arrow: { marginLeft: -4 },
  badgeColumn: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
});
