import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import { Divider } from './divider';
import { Text } from './text';

export const ROW_LABEL_INSET = 48;

interface ListGroupProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
  dividerInset?: number;
}

/** A card with a divider between each two of its direct children. */
export function ListGroup({ title, footnote, dividerInset = ROW_LABEL_INSET, children }: ListGroupProps) {
  const colors = useColors();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.group}>
      {title ? (
        <Text variant="overline" color="textSecondary" role="heading" style={styles.note}>
          {title}
        </Text>
      ) : null}
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        {rows.map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <Divider inset={dividerInset} />}
            {row}
          </Fragment>
        ))}
      </View>
      {footnote ? (
        <Text variant="footnote" color="textSecondary" style={[styles.note, styles.footnote]}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  card: { borderRadius: RADII.card },
  note: { paddingHorizontal: SPACING.lg },
  footnote: { paddingEnd: 0, fontWeight: '400' },
});
