import { StyleSheet } from 'react-native';
import { Polygon, Svg } from 'react-native-svg';

import { Transition } from '@/components/ui/transition';
import { FIXED_COLORS } from '@/constants/colors';
import { formatPoint } from '@/lib/geometry';

const VERTEX_COUNT = 28;
const SPIKE_RADIUS = 50;
const NOTCH_RADIUS = 38;

const POINTS = Array.from({ length: VERTEX_COUNT }, (_, index) => {
  const radius = index % 2 === 0 ? SPIKE_RADIUS : NOTCH_RADIUS;
  const angle = (2 * Math.PI * index) / VERTEX_COUNT;
  return formatPoint({ x: radius * Math.sin(angle), y: radius * Math.cos(angle) });
}).join(' ');

/** A star that scales in behind a cheering cutout. */
export function Burst() {
  return (
    <Transition testID="burst" hiddenScale={0.3} style={styles.canvas}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-SPIKE_RADIUS} ${-SPIKE_RADIUS} ${2 * SPIKE_RADIUS} ${2 * SPIKE_RADIUS}`}
      >
        <Polygon points={POINTS} fill={FIXED_COLORS.knownFill} />
      </Svg>
    </Transition>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: -6 },
});
