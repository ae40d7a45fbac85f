import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { Text } from '@/components/ui/text';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import type { Theme } from '@/constants/themes';
import type { Section } from '@/data/lessons/lesson-schemas';
import { useThemeColors } from '@/hooks/use-colors';

import { PartHeading } from './part-heading';

export function KeyTermList({ keyTerms, theme }: { keyTerms: Section['keyTerms']; theme: Theme }) {
  const { themeText } = useThemeColors(theme);

  return (
    <View>
      <PartHeading title="Key terms" />
      <View style={styles.list}>
        <ListGroup dividerInset={SPACING.lg}>
          {keyTerms.map(({ term, definition }, termIndex) => (
            <View key={termIndex} accessible style={styles.row}>
              <Text variant="figureLabel" selectable style={[styles.term, { color: themeText }]}>
                {term}
              </Text>
              <Text variant="callout" selectable>
                {definition}
              </Text>
            </View>
          ))}
        </ListGroup>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: PAGE_MARGIN },
  row: { paddingHorizontal: SPACING.lg, paddingVertical: 11 },
  term: { fontSize: 17, lineHeight: 22 },
});
