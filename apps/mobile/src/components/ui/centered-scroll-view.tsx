import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useBottomInsets } from '@/hooks/use-bottom-insets';

/** Centers `children` in the area above the tab bar, and scrolls when they do not fit. */
export function CenteredScrollView({ children }: PropsWithChildren) {
  const { barInset } = useBottomInsets();
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingBottom: barInset }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
