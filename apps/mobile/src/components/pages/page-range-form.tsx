import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';

interface RangeTexts {
  first: string;
  last: string;
}

interface PageRangeFormProps {
  pageCount: number;
  texts: RangeTexts;
  isValid: boolean;
  onChange: (texts: RangeTexts) => void;
}

export function PageRangeForm({ pageCount, texts: { first, last }, isValid, onChange }: PageRangeFormProps) {
  const [isEditingLast, setIsEditingLast] = useState(false);
  // After 157, the "18" of "180" is not yet a mistake.
  const isIncomplete = first === '' || last === '' || (isEditingLast && last.length < first.length);
  const isPastEnd = Math.max(Number(first), Number(last)) > pageCount;
  const hasError = isPastEnd || (!isValid && !isIncomplete);
  const error = hasError ? `Enter pages from 1 to ${pageCount}, lowest first.` : null;
  useAnnouncement(error);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={styles.content}
    >
      <View style={styles.fields}>
        <View style={styles.fill}>
          <TextField
            label="From page"
            inputMode="numeric"
            value={first}
            onChangeText={(text) => onChange({ first: text, last })}
          />
        </View>
        <View style={styles.fill}>
          <TextField
            label="To page"
            inputMode="numeric"
            value={last}
            onChangeText={(text) => onChange({ first, last: text })}
            onFocus={() => setIsEditingLast(true)}
            onBlur={() => setIsEditingLast(false)}
          />
        </View>
      </View>
      {error && (
        <Text variant="footnote" color="danger" role="alert" style={styles.note}>
          {error}
        </Text>
      )}
      <Text variant="footnote" color="textSecondary" style={styles.note}>
        Count from the PDF’s first page. The numbers printed on the pages may differ.
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xl,
    paddingHorizontal: PAGE_MARGIN,
  },
  fields: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md },
  note: { paddingHorizontal: SPACING.xs },
});
