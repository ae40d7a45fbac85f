import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';
import { drawBars } from '@/lib/figures/bar-chart';
import { FIGURE_PADDING } from '@/lib/figures/figure-layout';

import { DrawingView } from './drawing-view';
import { CornerTab, type FigureBodyProps, figureStyles, FigureText } from './figure-parts';

export function BarChartBody({ figure: { unit, bars }, layout }: FigureBodyProps<'bar_chart'>) {
  return (
    <>
      {unit ? (
        <CornerTab backgroundColor={FIXED_COLORS.captionFill}>
          <FigureText lineWidth={layout.contentWidth} style={figureStyles.semiBold}>
            {unit}
          </FigureText>
        </CornerTab>
      ) : null}
      <View style={styles.bars}>
        {drawBars(bars, layout).map(({ label, drawing }, barIndex) => (
          <View key={barIndex}>
            <FigureText lineWidth={layout.contentWidth} style={figureStyles.semiBold}>
              {label}
            </FigureText>
            <DrawingView drawing={drawing} />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bars: { flexGrow: 1, justifyContent: 'center', gap: 9, padding: FIGURE_PADDING },
});
