import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { drawArrow } from '@/lib/figures/arrows';
import { FIGURE_PADDING, type FigureLayout } from '@/lib/figures/figure-layout';
import { RETURN_PATH, STEP_GAP } from '@/lib/figures/process';

import { DrawingView } from './drawing-view';
import { figureStyles } from './figure-styles';

const { margin, offset, strokeWidth, cornerRadius, badgeSize } = RETURN_PATH;
const BADGE_INSET = FIGURE_PADDING + margin - offset - badgeSize / 2;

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
      <View testID="cycle-badge" style={[styles.badge, figureStyles.outlined]}>
        <Repeat size={15} strokeWidth={2.5} color={FIXED_COLORS.outline} />
      </View>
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
  badge: {
    width: badgeSize,
    height: badgeSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: FIXED_COLORS.captionFill,
  },
});
