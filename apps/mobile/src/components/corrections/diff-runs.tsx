import { StyleSheet } from 'react-native';

import { TextSpan } from '@/components/ui/text';
import type { DiffRun } from '@/data/corrections/diff-excerpt';
import { useColors } from '@/hooks/use-colors';

const RUN_COLORS = { removed: 'danger', added: 'success' } as const;

function DiffSpan({ kind, children }: { kind: DiffRun['kind']; children: string }) {
  const colors = useColors();
  if (kind === 'kept') return children;
  const color = RUN_COLORS[kind];
  return (
    <TextSpan color={color} style={[styles[kind], { backgroundColor: colors[`${color}Surface`] }]}>
      {children}
    </TextSpan>
  );
}

/** A function and not a component, because Text finds its direction in the strings of its children. */
export function renderDiffRuns(runs: DiffRun[]) {
  return runs.map(({ kind, text }, runIndex) => (
    <DiffSpan key={runIndex} kind={kind}>
      {text}
    </DiffSpan>
  ));
}

const styles = StyleSheet.create({
  removed: { textDecorationLine: 'line-through' },
  added: { fontWeight: '700' },
});
