import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import type { ExplanationSubject } from '@/data/explanations/explanation-subject';

import { ExplanationCard } from './explanation-card';

/** The answers under a panel or a figure in the comic. Those about cards are under the panel. */
export function SavedExplanations({ subject: { kind, panel } }: { subject: ExplanationSubject }) {
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const explanations = panel.explanations.filter(({ subjectKind }) =>
    kind === 'figure' ? subjectKind === 'figure' : subjectKind !== 'figure',
  );

  function toggleExplanation(id: string): void {
    setExpandedIds(
      expandedIds.includes(id) ? expandedIds.filter((item) => item !== id) : [...expandedIds, id],
    );
  }

  if (explanations.length === 0) return null;
  return (
    <View style={styles.list}>
      {explanations.map((explanation) => (
        <ExplanationCard
          key={explanation.id}
          panel={panel}
          explanation={explanation}
          isExpanded={expandedIds.includes(explanation.id)}
          onToggle={() => toggleExplanation(explanation.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingHorizontal: PAGE_MARGIN },
});
