import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';
import type { TextVariant } from '@/constants/typography';
import { CELL_PADDING, COLUMN_NAME_RATIO, getComparisonArrangement } from '@/lib/figures/comparison';
import { FIGURE_PADDING, type FigureLayout, ROW_DIVIDER_COLOR } from '@/lib/figures/figure-layout';
import { getRowDirectionStyle } from '@/lib/text-style';

import { CornerTab, type FigureBodyProps, figureStyles, FigureText } from './figure-parts';

function RowLabel({ label, layout }: { label: string; layout: FigureLayout }) {
  return (
    <CornerTab backgroundColor={layout.colors.themeColor}>
      <FigureText lineWidth={layout.contentWidth} variant="figureLabelSmall" color="textOnColor">
        {label}
      </FigureText>
    </CornerTab>
  );
}

/** Fills its parent with equal columns, from left to right. */
function ColumnFills({ fills }: { fills: string[] }) {
  return (
    <View style={styles.columnFills}>
      {fills.map((backgroundColor, columnIndex) => (
        <View
          key={columnIndex}
          style={[figureStyles.flexible, columnIndex > 0 && styles.columnDivider, { backgroundColor }]}
        />
      ))}
    </View>
  );
}

function CellRow({ cells, variant, width }: { cells: string[]; variant: TextVariant; width: number }) {
  return (
    <View style={styles.cells}>
      {cells.map((cell, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          <FigureText
            lineWidth={width / cells.length - 2 * CELL_PADDING}
            variant={variant}
            align="center"
            textBreakStrategy="balanced"
          >
            {cell}
          </FigureText>
        </View>
      ))}
    </View>
  );
}

function ComparisonTable({ figure: { columns, rows }, layout }: FigureBodyProps<'comparison'>) {
  const orderColumns = (values: string[]) => (layout.direction === 'ltr' ? values : values.toReversed());
  const fills = columns.map((_name, columnIndex) =>
    columnIndex % 2 === 0 ? FIXED_COLORS.bubbleFill : layout.colors.themeTint,
  );

  return (
    <>
      <View style={styles.header}>
        <ColumnFills fills={columns.map(() => FIXED_COLORS.captionFill)} />
        <CellRow width={layout.width} cells={orderColumns(columns)} variant="figureLabelSmall" />
      </View>
      {rows.map(({ label, cells }, rowIndex) => (
        <View key={rowIndex} style={[styles.row, figureStyles.partDivider]}>
          <ColumnFills fills={orderColumns(fills)} />
          <RowLabel label={label} layout={layout} />
          <CellRow width={layout.width} cells={orderColumns(cells)} variant="caption" />
        </View>
      ))}
    </>
  );
}

export function ComparisonBody({ figure, layout }: FigureBodyProps<'comparison'>) {
  const arrangement = getComparisonArrangement(figure, layout);
  if (arrangement === 'table') return <ComparisonTable figure={figure} layout={layout} />;
  const isList = arrangement === 'list';
  const nameWidth = layout.contentWidth * (isList ? COLUMN_NAME_RATIO : 1);
  const cellWidth = layout.contentWidth - (isList ? nameWidth : 0);

  return figure.rows.map(({ label, cells }, rowIndex) => (
    <View key={rowIndex} style={[styles.row, rowIndex > 0 && figureStyles.partDivider]}>
      <RowLabel label={label} layout={layout} />
      {cells.map((cell, columnIndex) => (
        <View
          key={columnIndex}
          style={[
            styles.line,
            isList && getRowDirectionStyle(layout.direction),
            columnIndex > 0 && figureStyles.rowDivider,
          ]}
        >
          <FigureText lineWidth={nameWidth} variant="figureLabelSmall" style={isList && styles.columnName}>
            {figure.columns[columnIndex]}
          </FigureText>
          <FigureText lineWidth={cellWidth} style={isList && figureStyles.flexible}>
            {cell}
          </FigureText>
        </View>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  header: { paddingVertical: 4 },
  row: { flexGrow: 1 },
  columnFills: { position: 'absolute', inset: 0, flexDirection: 'row' },
  columnDivider: { borderLeftWidth: 1, borderColor: ROW_DIVIDER_COLOR },
  cells: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', paddingTop: 7, paddingBottom: 9 },
  cell: { flex: 1, paddingHorizontal: CELL_PADDING },
  line: { marginHorizontal: FIGURE_PADDING, paddingVertical: CELL_PADDING },
  columnName: { width: `${COLUMN_NAME_RATIO * 100}%`, marginTop: 1 },
});
