import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { FIXED_COLORS } from '@/constants/colors';
import { applyAlpha } from '@/lib/theme-colors';

const ASPECT_RATIO = 0.78;
const LINE_WIDTHS = ['100%', '76%', '52%'] as const;

interface DocumentIconProps {
  /** At most four characters fit. */
  formatLabel: string;
  color: string;
  width: number;
}

/** A decorative sheet of paper, labelled with a file format. */
export function DocumentIcon({ formatLabel, color, width }: DocumentIconProps) {
  const unit = width / 16;
  return (
    <View aria-hidden style={[styles.sheet, { width, height: width / ASPECT_RATIO, padding: 2 * unit }]}>
      <View style={{ gap: 1.3 * unit, paddingTop: unit / 2 }}>
        {LINE_WIDTHS.map((lineWidth) => (
          <View key={lineWidth} style={[styles.line, { width: lineWidth, height: 0.9 * unit }]} />
        ))}
      </View>
      <View
        style={[
          styles.label,
          { left: unit, bottom: 2 * unit, paddingHorizontal: unit, backgroundColor: color },
        ]}
      >
        <Text
          variant="overline"
          color="textOnColor"
          allowFontScaling={false}
          numberOfLines={1}
          style={{ fontSize: 3.3 * unit, lineHeight: 5 * unit, letterSpacing: 0 }}
        >
          {formatLabel}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderWidth: 2,
    borderRadius: 6,
    borderColor: FIXED_COLORS.outline,
    backgroundColor: FIXED_COLORS.bubbleFill,
    transform: [{ rotate: '-5deg' }],
  },
  line: { borderRadius: 2, backgroundColor: applyAlpha(FIXED_COLORS.outline, 0.22) },
  label: { position: 'absolute', borderRadius: 3 },
});
