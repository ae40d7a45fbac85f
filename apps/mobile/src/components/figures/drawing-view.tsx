import { StyleSheet, View, type ViewProps } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { type Drawing, type Label, LABEL_LINE_HEIGHT_RATIO } from '@/lib/figures/drawing';

const ALIGNMENTS = { start: 'flex-start', middle: 'center', end: 'flex-end' } as const;
const ANCHOR_RATIOS = { start: 0, middle: 0.5, end: 1 };

function LabelView({ label, boxWidth }: { label: Label; boxWidth: number }) {
  const { text, x, y, anchor, ...textStyle } = label;
  const lineHeight = textStyle.fontSize * LABEL_LINE_HEIGHT_RATIO;
  const box = { left: x - ANCHOR_RATIOS[anchor] * boxWidth, top: y - lineHeight / 2, width: boxWidth };

  return (
    <View style={[styles.label, box, { alignItems: ALIGNMENTS[anchor] }]}>
      <Text allowFontScaling={false} style={[textStyle, { lineHeight }]}>
        {text}
      </Text>
    </View>
  );
}

export function DrawingView({ drawing, style }: { drawing: Drawing } & Pick<ViewProps, 'style'>) {
  const { shapes, labels } = drawing;
  const width = Math.ceil(drawing.width);
  const height = Math.ceil(drawing.height);

  return (
    <View style={[styles.drawing, { width, height }, style]}>
      <Svg aria-hidden width={width} height={height}>
        {shapes.map((shape, shapeIndex) => (
          <Path key={shapeIndex} fill="none" strokeLinejoin="round" {...shape} />
        ))}
      </Svg>
      {labels.map((label, labelIndex) => (
        <LabelView key={labelIndex} label={label} boxWidth={width} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { overflow: 'hidden' },
  label: { position: 'absolute', pointerEvents: 'none' },
});
